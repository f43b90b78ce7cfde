import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/layout';

/** Side by side, to leave the photo more height, or stacked when their labels do not fit. */
export function ButtonPair({ children }: { children: [ReactElement, ReactElement] }) {
  return (
    <Row gap="sm" wrap>
      <View style={styles.button}>{children[0]}</View>
      <View style={styles.button}>{children[1]}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
