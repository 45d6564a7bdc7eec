import { useOnline } from '@/lib/store/hooks';
import { useCommonText } from '@/lib/text/common-text';
import { Button, type ButtonProps } from './Button';

/** For an action that needs the server. Without one it is disabled, and says why. */
export function OnlineButton(props: ButtonProps) {
  const t = useCommonText();
  if (useOnline()) return <Button {...props} />;
  return (
    <Button {...props} disabled icon="cloud-offline-outline" label={`${props.label} · ${t('offline')}`} />
  );
}
