import { defineNamespace } from '../define-namespace';

export const earnings = defineNamespace({
 en: {
title: 'Earnings', period: 'Period', kind: { week: 'Week', month: 'Month' }, previous: { week: 'Previous week', month: 'Previous month' }, next: { week: 'Next week', month: 'Next month' },
net: 'Net', fares: 'Fares', costs: 'Costs', trips: 'Trips', km: 'km', chart: 'Net income by day', increase: '{{amount}} more than {{period}}', decrease: '{{amount}} less than {{period}}',
emptyTitle: { week: 'No earnings this week', month: 'No earnings this month' }, emptyMessage: 'Complete a trip to see what you earned.',
missingFare_one: '{{count}} completed trip has no fare', missingFare_other: '{{count}} completed trips have no fare',
unpaid: 'Unpaid', receivable: { due: 'Due now', upcoming: 'Upcoming' }, nothingUnpaid: 'Nothing to collect', bySource: 'By order source', grouping: { name: 'By name', type: 'By type' }, noSource: 'No source',
},
 'zh-TW': {
title: '收入', period: '期間', kind: { week: '週', month: '月' }, previous: { week: '上一週', month: '上個月' }, next: { week: '下一週', month: '下個月' },
net: '淨收入', fares: '車資', costs: '成本', trips: '趟數', km: '公里', chart: '每日淨收入', increase: '比 {{period}}多 {{amount}}', decrease: '比 {{period}}少 {{amount}}',
emptyTitle: { week: '這一週沒有收入', month: '這個月沒有收入' }, emptyMessage: '完成一趟行程，就能看到賺了多少。',
missingFare: '{{count}} 趟已完成的行程沒填車資',
unpaid: '未收款', receivable: { due: '現在該收', upcoming: '還沒出車' }, nothingUnpaid: '沒有未收的款項', bySource: '依訂單來源', grouping: { name: '依名稱', type: '依類型' }, noSource: '未填來源',
},
});
