import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GoogleUser } from '../../platform/signIn';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { InitialDisc } from '../common/InitialDisc';

export function UserCard({ user }: { user: GoogleUser }): ReactElement {
  return (
    <Card style={styles.card}>
      <InitialDisc name={user.name ?? user.email} />
      <View style={styles.texts}>
        {user.name ? <AppText variant="heading">{user.name}</AppText> : null}
        <AppText color="secondaryText">{user.email}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
