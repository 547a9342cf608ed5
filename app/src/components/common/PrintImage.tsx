import { PRINT } from '@kochi/domain';
import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useImageFailure } from '../../hooks/useImageFailure';
import { themedStyles } from '../../styles/theme';
import { Icon } from './Icon';

interface Props {
  /** Undefined while there is nothing to load. */
  uri: string | undefined;
  /** A small copy that shows until the print has loaded, and stays if it cannot. */
  previewUri?: string;
  onError?: () => void;
  /** Left out where the control around the image already says what it is. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A framed print at the width it is given. One that cannot load leaves a quiet placeholder. */
export function PrintImage({ uri, previewUri, onError, label, style }: Props): ReactElement {
  const styles = useStyles();
  const [failedUri, fail] = useImageFailure();
  return (
    <View style={[styles.print, style]}>
      {failedUri === uri && <Icon name="image-outline" size={28} color="inkMuted" />}
      {previewUri && (
        <Image
          source={{ uri: previewUri }}
          fadeDuration={0}
          aria-hidden
          style={StyleSheet.absoluteFill}
        />
      )}
      {failedUri !== uri && (
        <Image
          source={{ uri }}
          alt={label}
          aria-label={label}
          onError={() => {
            fail(uri);
            onError?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  print: {
    aspectRatio: PRINT.width / PRINT.height,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tile,
    boxShadow: `0 0 0 1px ${colors.line}, 0 2px 6px ${colors.shadow}`,
  },
}));
