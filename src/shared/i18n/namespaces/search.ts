import { defineNamespace } from '../define-namespace';

export const search = defineNamespace({
 en: {
placeholder: 'Passenger, flight, address, note', filter: { status: 'Status', source: 'Source', dates: 'Dates' }, firstDay: 'From', lastDay: 'Until', since: 'From {{day}}', until: 'Until {{day}}',
historyCount_one: 'Work history · {{count}} trip', historyCount_other: 'Work history · {{count}} trips', resultCount_one: '{{count}} trip found', resultCount_other: '{{count}} trips found', noDate: 'No date',
emptyTitle: 'No trips yet', emptyMessage: 'Every trip that you add stays here as your work history.', noResultTitle: 'No trips found', noResultMessage: 'Try a name, a phone number, a flight or part of an address.', clearFilters: 'Clear filters',
},
 'zh-TW': {
placeholder: '乘客、航班、地址、備註', filter: { status: '狀態', source: '來源', dates: '日期' }, firstDay: '開始日期', lastDay: '結束日期', since: '{{day}}起', until: '{{day}}止',
historyCount: '工作紀錄 · {{count}} 趟', resultCount: '找到 {{count}} 趟', noDate: '未填日期',
emptyTitle: '還沒有行程', emptyMessage: '新增的每一趟都會留在這裡，成為你的工作紀錄。', noResultTitle: '找不到行程', noResultMessage: '試試姓名、電話、航班，或地址的一部分。', clearFilters: '清除篩選',
},
});
