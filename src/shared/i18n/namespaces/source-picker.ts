import { defineNamespace } from '../define-namespace';

export const sourcePicker = defineNamespace({
  en: {
    other: 'Other…',
    addFirst: 'Add a source',
    search: 'Find or add a source',
    prompt: 'Type the name of a fleet, agency, group or customer to add it.',
    archived: 'Archived',
    newSource: 'New source',
    paidBySource: 'The source pays the fare',
    add: 'Add “{{name}}”',
    nameTooLong: 'Use at most {{max}} characters.',
  },
  'zh-TW': {
    other: '其他…',
    addFirst: '新增來源',
    search: '搜尋或新增來源',
    prompt: '輸入車隊、旅行社、群組或熟客的名稱即可新增。',
    archived: '已封存',
    newSource: '新的訂單來源',
    paidBySource: '車資由來源支付（月結）',
    add: '新增「{{name}}」',
    nameTooLong: '最多 {{max}} 個字。',
  },
});
