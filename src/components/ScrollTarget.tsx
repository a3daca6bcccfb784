import { useContext, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { FormScrollContext } from './formScroll';

type ScrollTargetProps = { isActive: boolean; children: ReactNode };

/** Makes the surrounding FormScreen open scrolled to `children`. */
export function ScrollTarget({ isActive, children }: ScrollTargetProps) {
  const formScroll = useContext(FormScrollContext);
  const viewRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);

  function scrollOnce(): void {
    if (viewRef.current && !hasScrolledRef.current) {
      hasScrolledRef.current = true;
      formScroll?.scrollToField(viewRef.current);
    }
  }

  return (
    <View ref={viewRef} collapsable={false} onLayout={isActive ? scrollOnce : undefined}>
      {children}
    </View>
  );
}
