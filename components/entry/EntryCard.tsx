import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { radius, space } from '@/theme';

export function EntryCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { padding: space.xxl, gap: space.lg, borderRadius: radius.dialog },
});
