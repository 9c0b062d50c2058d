import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "../services/imageCodec";

/** Returns a view's size, which is 0 x 0 until its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }

  return [size, handleLayout];
}
