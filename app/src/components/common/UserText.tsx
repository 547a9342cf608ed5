import type { ComponentProps, ReactElement } from 'react';
import { Text } from './Text';

type Props = ComponentProps<typeof Text> & { children: string };

/** Words that a user wrote. A run of blank lines shows as one, so it cannot bury what follows. */
export function UserText({ children, ...rest }: Props): ReactElement {
  return <Text {...rest}>{children.replace(/\n\s*\n/g, '\n\n')}</Text>;
}
