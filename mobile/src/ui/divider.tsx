import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';

export function Divider() {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().border }} />;
}
