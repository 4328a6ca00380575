import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

interface EmphasizedTextProps extends Omit<TextProps, 'variant' | 'children'> {
  /** The part of `children` to set in bold, such as the amount in a translated sentence. */
  emphasis: string;
  children: string;
}

export function EmphasizedText({ emphasis, children, ...props }: EmphasizedTextProps): ReactElement {
  const [before, ...after] = children.split(emphasis);
  return (
    <Text {...props} variant="small">
      {before}
      <Text variant="smallBold" color={props.color}>
        {emphasis}
      </Text>
      {after.join(emphasis)}
    </Text>
  );
}
