import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SignaturePicture } from '../../canvas/signature-pad';
import { showDay } from '../../domain/dates';
import type { ProjectKind } from '../../domain/project';
import { OUTDATED_SIGNATURE, PARTIES, type Party, type Signature } from '../../domain/signature';
import { PARTY_LABELS } from '../../domain/words';
import { useSignatureActions, useSignatures } from '../../queries/signatures';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { Fold } from '../../ui/fold';
import { IconButton } from '../../ui/icon-button';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';

const asParty = (party?: Party | null): string =>
  party ? ` as ${PARTY_LABELS[party].toLowerCase()}` : '';

interface Props {
  projectId: string;
  kind: ProjectKind;
}

export function SignaturesFold({ projectId, kind }: Props): ReactElement {
  const navigation = useAppNavigation();
  const signatures = useSignatures(projectId) ?? [];
  const { remove } = useSignatureActions(projectId);
  const { confirm } = useDialogs();
  const attempt = useAttempt();
  const names = signatures.map(({ name }) => name).join(', ');

  async function askToRemove({ id, name }: Signature): Promise<void> {
    const sure = await confirm({
      title: `Remove the signature of ${name}?`,
      detail: 'Reports that were already made keep it.',
      action: 'Remove',
    });
    if (sure) await attempt(() => remove(id));
  }

  return (
    <Fold
      label="Signatures"
      icon="sign"
      detail={
        signatures.some(({ isOutdated }) => isOutdated)
          ? 'Record changed after signing'
          : names || 'None'
      }
    >
      <Stack padded gap={12}>
        {signatures.map((signature) => (
          <Stack key={signature.id} across gap={12}>
            <View style={{ width: 112 }}>
              <SignaturePicture path={signature.path} />
            </View>
            <Stack grow gap={0}>
              <Text variant="strong">{signature.name}</Text>
              <Text
                variant="note"
                colour="faint"
              >{`Signed ${showDay(signature.signedOn)}${asParty(signature.party)}`}</Text>
              {signature.isOutdated && (
                <Text variant="note" colour="red">
                  {`${OUTDATED_SIGNATURE} Have it signed again.`}
                </Text>
              )}
            </Stack>
            <IconButton
              label={`Remove the signature of ${signature.name}`}
              icon="delete"
              colour="faint"
              onPress={() => askToRemove(signature)}
            />
          </Stack>
        ))}
        {(kind === 'rental' ? PARTIES : [undefined]).map((party, index) => (
          <Button
            key={index}
            label={party ? `Sign${asParty(party)}` : 'Add signature'}
            icon="add"
            onPress={() => navigation.navigate('Sign', { projectId, party })}
          />
        ))}
      </Stack>
    </Fold>
  );
}
