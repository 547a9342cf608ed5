import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { PrintImage } from '../components/common/PrintImage';
import { store } from './appQueue';
import type { Photo } from './record';

interface Props {
  photo: Photo;
  style?: StyleProp<ViewStyle>;
}

/** The very file that will be uploaded. */
export function KeptPrint({ photo, style }: Props): ReactElement {
  const { t } = useTranslation();
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    // A file that cannot be read leaves the print blank, and sending it says why.
    store.files.uri(photo.printFile).then(
      found => found && setUri(found),
      () => {},
    );
  }, [photo.printFile]);

  return (
    <PrintImage uri={uri} label={t('queue.printOf', { place: photo.placeName })} style={style} />
  );
}
