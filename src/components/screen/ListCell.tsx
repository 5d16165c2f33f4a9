import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/**
 * A FlashList cell that drops a layout event that arrives after it has unmounted. FlashList 2.0
 * would look up the index of the removed item, and throw outside any error boundary.
 */
export function ListCell({
  ref,
  style,
  onLayout,
  children,
}: ComponentPropsWithRef<typeof View>): ReactNode {
  const isMountedRef = useRef(false);

  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function handleLayout(event: LayoutChangeEvent): void {
    if (isMountedRef.current) onLayout?.(event);
  }

  return (
    <View ref={ref} style={style} onLayout={handleLayout}>
      {children}
    </View>
  );
}
