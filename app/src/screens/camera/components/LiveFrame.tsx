import { type LocationCheck, PRINT } from '@kochi/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { Frame } from '../../../print';
import { space, themedStyles } from '../../../styles/theme';

interface Props {
  check: LocationCheck;
  children: ReactNode;
}

/** The print's own frame around the viewfinder, as large as there is room for. */
export function LiveFrame({ check, children }: Props): ReactElement {
  const styles = useStyles();
  const [pixel, setPixel] = useState(0);
  const inscription =
    check.state === 'inside' ? { address: check.address, takenAt: new Date().toISOString() } : null;

  function fit({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const largest = Math.min(layout.width / PRINT.width, layout.height / PRINT.height);
    // A square of whole points leaves no seam around the picture.
    const side = Math.floor(largest * PRINT.photoSide);
    // A browser lays a covered screen out at no size.
    if (side > 0) setPixel(side / PRINT.photoSide);
  }

  return (
    <View onLayout={fit} style={styles.room}>
      {pixel > 0 && (
        <View style={styles.print}>
          <Frame pixel={pixel} inscription={inscription}>
            {children}
          </Frame>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginVertical: space.md },
  print: {
    position: 'absolute',
    boxShadow: `0 0 0 1px ${colors.line}, 0 10px 28px ${colors.shadow}`,
  },
}));
