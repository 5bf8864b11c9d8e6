import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getIllustration, spacing, useTheme } from '@/theme';

import { Card } from './Card';
import { GradeBadge } from './GradeBadge';
import { Illustration } from './Illustration';
import { Column } from './layout';
import { Text } from './Text';

interface GridCardProps {
  illustration: string | null | undefined;
  title: string;
  subtitle?: string;
  grade?: ComponentProps<typeof GradeBadge>['grade'];
  onPress: () => void;
}

export function GridCard({
  illustration,
  title,
  subtitle,
  grade,
  onPress,
}: GridCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card isPadded={false} onPress={onPress} style={styles.card}>
      <View
        style={[
          styles.picture,
          { backgroundColor: colors[getIllustration(illustration).tileColor] },
        ]}
      >
        <Illustration name={illustration} size={76} />
      </View>
      <Column style={styles.caption}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {grade && (
        <View style={styles.grade}>
          <GradeBadge grade={grade} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 6 },
  picture: { height: 112, alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
  caption: { padding: spacing.sm },
  grade: { position: 'absolute', top: 14, right: 14 },
});
