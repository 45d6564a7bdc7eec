import { Stack } from 'expo-router';
import { PaywallSheet } from '../membership/PaywallSheet';
import { MemberGate } from './Gate';

export function MemberLayout() {
  return (
    <MemberGate>
      <Stack screenOptions={{ headerShown: false }} />
      <PaywallSheet />
    </MemberGate>
  );
}
