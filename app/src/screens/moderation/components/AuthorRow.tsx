import type { ModerationAction } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reinstateUser, suspendUser } from '../../../api/admin';
import { useProfile } from '../../../auth/session';
import { Button } from '../../../components/common/Button';
import { confirm } from '../../../components/common/confirm';
import { Text } from '../../../components/common/Text';
import { toast } from '../../../components/common/toast';
import { useAction } from '../../../hooks/useAction';
import { space } from '../../../styles/theme';
import { refreshModeration } from '../utils/refresh';

interface Props {
  author: NonNullable<ModerationAction['subject']>;
  detail?: string;
  ready: boolean;
}

/** Whose content it is, with the way to suspend or reinstate them. */
export function AuthorRow({ author, detail, ready }: Props): ReactElement {
  const { t } = useTranslation();
  const isSelf = useProfile()?.id === author.id;
  const name = author.account_name;
  const offer = author.suspended ? 'reinstate' : 'suspend';

  const confirmSuspension = (): Promise<boolean> =>
    confirm({
      title: t('moderation.suspendTitle', { name }),
      message: t('moderation.suspendMessage'),
      action: t('moderation.suspend'),
    });

  const change = useAction(async () => {
    if (author.suspended) await reinstateUser(author.id);
    else if (await confirmSuspension()) await suspendUser(author.id);
    else return;
    toast(t(`moderation.did_${offer}`));
    await refreshModeration();
  });

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="title">{name}</Text>
        {detail && (
          <Text variant="meta" color="inkMuted">
            {detail}
          </Text>
        )}
        {author.suspended && (
          <Text variant="label" color="danger">
            {t('moderation.suspended')}
          </Text>
        )}
      </View>
      {!isSelf && (
        <Button
          kind="plain"
          label={t(`moderation.${offer}`)}
          aria-label={t(`moderation.${offer}Name`, { name })}
          disabled={!ready || change.busy}
          onPress={() => change.run()}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: space.sm,
  },
  words: { flexGrow: 1, flexBasis: 140 },
  button: { marginRight: -space.sm },
});
