import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../components/common/confirm';
import { t } from '../i18n';

export function confirmDiscardText(): Promise<boolean> {
  return confirm({
    title: t('common.discardTextTitle'),
    message: t('common.discardTextMessage'),
    action: t('common.discardText'),
  });
}

/** While there is unsent text, leaving the screen asks first. */
export function useKeepTypedText(unsent: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsent, async ({ data }) => {
    if (await confirmDiscardText()) navigation.dispatch(data.action);
  });
}
