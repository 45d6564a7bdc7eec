import { getConversation } from '@wontak/contracts/conversations';
import { useState } from 'react';
import { goBack } from '@/lib/go-back';
import { deleteConversationMutation } from '@/lib/queries/conversations';
import { refetchRoutes } from '@/lib/store/api';
import { useAppDispatch } from '@/lib/store/hooks';
import { runReleased } from '@/lib/store/runs';
import { useCommonText } from '@/lib/text/common-text';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { showToast } from '../ui/Toasts';
import { openEvidence } from './FigureSheet';
import { useConversationText } from './text';

interface ConversationMenuProps {
  id: string;
  title: string;
  /** Left out while there is no result to share. */
  onShare?(): void;
  onDeleted?(): void;
}

/** The header's "more" button, with evidence, share and delete. */
export function ConversationMenu({ id, title, onShare, onDeleted }: ConversationMenuProps) {
  const t = useConversationText();
  const common = useCommonText();
  const dispatch = useAppDispatch();
  const [deleteConversation] = deleteConversationMutation.useMutation();
  const [open, setOpen] = useState<'menu' | 'delete'>();
  const close = () => setOpen(undefined);

  async function remove() {
    await deleteConversation({ params: { id } }).unwrap();
    goBack();
    onDeleted?.();
    dispatch(runReleased({ id }));
    dispatch(refetchRoutes(getConversation));
    showToast(common('deleted'));
  }

  const share: MenuItem[] = onShare ? [{ label: t('share'), icon: 'share-outline', onPress: onShare }] : [];
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('more')} onPress={() => setOpen('menu')} />
      <MenuSheet
        open={open === 'menu'}
        onClose={close}
        title={title}
        items={[
          { label: t('evidence'), icon: 'document-text-outline', onPress: () => openEvidence(id) },
          ...share,
          {
            label: common('delete'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => setOpen('delete'),
          },
        ]}
      />
      <ConfirmSheet
        destructive
        open={open === 'delete'}
        onClose={close}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={common('delete')}
        onConfirm={remove}
      />
    </>
  );
}
