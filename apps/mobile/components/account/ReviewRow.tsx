import { useState } from 'react';
import { askForReview } from '@/lib/platform/store-review';
import { useCommonText } from '@/lib/text/common-text';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAccountText } from './text';

export function ReviewRow() {
  const t = useAccountText();
  const common = useCommonText();
  const [explaining, setExplaining] = useState(false);
  const close = () => setExplaining(false);
  return (
    <>
      <ListRow
        leading={<Icon name="star-outline" />}
        title={t('review')}
        onPress={async () => setExplaining(!(await askForReview()))}
      />
      <Sheet open={explaining} title={t('review')} onClose={close}>
        <Text>{t('reviewElsewhere')}</Text>
        <Button kind="outline" label={common('close')} onPress={close} />
      </Sheet>
    </>
  );
}
