export const LONG_SOURCE_NAME = '臺灣環島國際旅行社股份有限公司 桃園機場接送調度中心（北區夜班）';
export const LONG_PASSENGER_NAME = 'Dr Maximiliana Featherstonehaugh-Lindqvist 與家屬四位';
export const LONG_ADDRESS = '新北市板橋區縣民大道二段 7 號 板橋車站南二門臨時停車區（靠近新府路口）';
