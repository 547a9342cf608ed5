import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Placeholder } from '../../components/common/Placeholder';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useWaitingPhotos } from '../../queue';
import { space } from '../../styles/theme';
import { WaitingCard } from './components/WaitingCard';

export function WaitingPhotosScreen({ navigation }: ScreenProps<'WaitingPhotos'>): ReactElement {
  const { t } = useTranslation();
  const photos = useWaitingPhotos();
  return (
    <Screen title={t('queue.title')}>
      {photos.length === 0 ? (
        <Placeholder icon="checkmark-circle-outline" text={t('queue.empty')}>
          <Button kind="outlined" label={t('queue.backToHome')} onPress={navigation.goBack} />
        </Placeholder>
      ) : (
        <FlatList
          data={photos}
          renderItem={({ item }) => <WaitingCard photo={item} />}
          ListHeaderComponent={<Text color="inkMuted">{t('queue.intro')}</Text>}
          initialNumToRender={5}
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.lg, padding: space.gutter } });
