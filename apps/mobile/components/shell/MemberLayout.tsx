import { Stack } from 'expo-router';
import { PaywallSheet } from '../membership/PaywallSheet';
import { Row } from '../ui/Flex';
import { useIsWide } from '../ui/use-is-wide';
import { MemberGate } from './Gate';
import { SideRail } from './SideRail';
import { useAwakeWhileRunning } from './use-awake-while-running';

export function MemberLayout() {
  useAwakeWhileRunning();
  const wide = useIsWide();
  return (
    <MemberGate>
      <Row fill gap={0} align="stretch">
        {wide && <SideRail />}
        <Stack screenOptions={{ headerShown: false }} />
      </Row>
      <PaywallSheet />
    </MemberGate>
  );
}
