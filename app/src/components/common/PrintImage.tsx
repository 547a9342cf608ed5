import { PRINT } from '@kochi/domain';
import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { Icon } from './Icon';

interface Props {
  /** Undefined while it is being looked up. */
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
  const [failedUri, setFailedUri] = useState<string>();
  // What failed for lack of a network gets another try when it returns.
  useEffect(() => onlineManager.subscribe(online => online && setFailedUri(undefined)), []);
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
            setFailedUri(uri);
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
