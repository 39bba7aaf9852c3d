import { Text } from '../kit';

/** Why the button under it did nothing. The cause may be scrolled out of sight. */
export function Obstacle({ text }: { text: string }) {
  return (
    <Text variant="chip" colour="danger" align="center" role="alert">
      {text}
    </Text>
  );
}
