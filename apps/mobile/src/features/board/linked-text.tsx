import { Linking, StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { useAction } from '@/lib/use-action';

import { splitLinks } from './links';

/** Text that a member wrote. Its web addresses open in the browser. */
export function LinkedText({ children }: { children: string }) {
  const { runAction } = useAction();
  return (
    <Text selectable>
      {splitLinks(children).map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color="primary"
            style={styles.link}
            onPress={() => runAction(() => Linking.openURL(url))}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
