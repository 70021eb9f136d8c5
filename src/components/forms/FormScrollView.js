import { createContext, useCallback, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { ScreenScrollView } from '../common';

const RevealFieldContext = createContext(null);

/** Returns `revealField(view)`, or null outside a FormScrollView. */
export const useRevealField = () => useContext(RevealFieldContext);

/** Keeps the active field, with its label and error, visible when the keyboard shrinks the viewport. */
export const FormScrollView = ({ children }) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const activeFieldRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback(field => {
    activeFieldRef.current = field;
    field?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const viewport = viewportRef.current;
      const maxOffset = y - spacing.lg;
      const minOffset = y + height + spacing.xxl - viewport.height;
      const offset = Math.min(maxOffset, Math.max(minOffset, viewport.offset));
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  }, []);

  const handleLayout = ({ nativeEvent }) => {
    const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
    viewportRef.current.height = nativeEvent.layout.height;
    if (hasShrunk) {
      revealField(activeFieldRef.current);
    }
  };

  const handleScroll = ({ nativeEvent }) => {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  };

  return (
    <RevealFieldContext.Provider value={revealField}>
      <ScreenScrollView
        ref={scrollViewRef}
        onLayout={handleLayout}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScreenScrollView>
    </RevealFieldContext.Provider>
  );
};

const styles = StyleSheet.create({
  container: { padding: 0 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter },
});
