import { createContext, useCallback, useEffect, useMemo, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

type FormScroll = {
  /** Records `field` as invalid, and returns the function that removes the record. */
  registerInvalidField: (field: View) => () => void;
  scrollToField: (field: View) => void;
};

type FormScrollBindings = {
  formScroll: FormScroll;
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
};

/** Null outside a FormScreen. */
export const FormScrollContext = createContext<FormScroll | null>(null);

function measureTop(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost invalid field each time `submitCount` changes. */
export function useFormScroll(submitCount: number): FormScrollBindings {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const invalidFieldsRef = useRef(new Set<View>());

  const scrollToTopmostField = useCallback((fields: View[]) => {
    const content = contentRef.current;
    if (content && fields.length > 0) {
      void Promise.all(fields.map((field) => measureTop(field, content))).then((tops) =>
        scrollViewRef.current?.scrollTo({ y: Math.min(...tops) }),
      );
    }
  }, []);

  useEffect(() => {
    if (submitCount > 0) {
      scrollToTopmostField([...invalidFieldsRef.current]);
    }
  }, [submitCount, scrollToTopmostField]);

  const formScroll = useMemo<FormScroll>(
    () => ({
      registerInvalidField: (field) => {
        invalidFieldsRef.current.add(field);
        return () => invalidFieldsRef.current.delete(field);
      },
      scrollToField: (field) => scrollToTopmostField([field]),
    }),
    [scrollToTopmostField],
  );

  return { formScroll, scrollViewRef, contentRef };
}
