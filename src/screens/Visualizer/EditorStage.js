import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants';
import { fitSize } from '../../features/previews/geometry';

/** Fills its parent, and calls `children(size)` with the size at which `imageSize` fits. */
export const EditorStage = ({ imageSize, padding = 0, children }) => {
  const [bounds, setBounds] = useState(null);

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setBounds({
      width: layout.width - 2 * padding,
      height: layout.height - 2 * padding,
    });

  return (
    <View testID="editor-stage" style={styles.stage} onLayout={handleLayout}>
      {bounds?.width > 0 &&
        bounds.height > 0 &&
        children(fitSize(imageSize, bounds))}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryDark,
  },
});
