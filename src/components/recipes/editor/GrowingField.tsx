import { useState, type ComponentProps, type ReactNode } from 'react';

import { TextField } from '@/components/ui';

/** A multiline field that is as tall as its text. */
export function GrowingField(props: ComponentProps<typeof TextField>): ReactNode {
  const [minHeight, setMinHeight] = useState<number>();
  return (
    <TextField
      multiline
      isLabelHidden
      scrollEnabled={false}
      onContentSizeChange={(event) => setMinHeight(event.nativeEvent.contentSize.height)}
      style={{ minHeight, lineHeight: 20 }}
      {...props}
    />
  );
}
