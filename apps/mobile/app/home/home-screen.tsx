import { Screen } from '../../components/kit';

export default function HomeScreen() {
  return (
    <Screen tab title="한정">
      {null}
    </Screen>
  );
}
