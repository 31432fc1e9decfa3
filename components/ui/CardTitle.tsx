import { Text } from './Text';

export function CardTitle({ children }: { children: string }) {
  return (
    <Text variant="cardTitle" color="heading" isHeading>
      {children}
    </Text>
  );
}
