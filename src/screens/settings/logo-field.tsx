import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogo, useSetLogo } from '../../queries/logo';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { Stack } from '../../ui/stack';
import { CORNER } from '../../ui/theme';
import { useAttempt } from '../attempt';
import { StoredPicture } from '../stored-picture';

export function LogoField(): ReactElement {
  const { pickers } = useDevice();
  const logo = useLogo();
  const setLogo = useSetLogo();
  const attempt = useAttempt();

  async function choose(): Promise<void> {
    const [file] = await pickers.choosePhotos(1);
    if (file) await setLogo(file);
  }

  return (
    <Field label="Logo">
      <Stack across gap={8}>
        {logo && (
          <View accessible role="img" aria-label="Your logo" style={styles.logo}>
            <StoredPicture fileKey={logo.fileKey} fit="contain" />
          </View>
        )}
        <Button
          grow
          label={logo ? 'Change logo' : 'Choose logo'}
          icon="photo"
          onPress={() => attempt(choose)}
        />
        {logo && (
          <IconButton
            label="Remove logo"
            icon="delete"
            colour="faint"
            onPress={() => attempt(() => setLogo(null))}
          />
        )}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: 96,
    height: 48,
    backgroundColor: 'white',
    borderRadius: CORNER,
    overflow: 'hidden',
  },
});
