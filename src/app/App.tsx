import '../../global.css';

import { Text } from 'react-native';

export function App() {
  return <Text className="p-4 font-bold">Landside</Text>;
}
