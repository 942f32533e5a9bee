import type { Signature, SignatureFields } from '../domain/signature';
import { useChange, useStored } from './stored';

export function useSignatures(projectId: string): Signature[] | undefined {
  return useStored(['signatures', projectId], (store) => store.listSignatures(projectId));
}

interface SignatureActions {
  add(fields: SignatureFields): Promise<void>;
  remove(id: string): Promise<void>;
}

export function useSignatureActions(projectId: string): SignatureActions {
  const change = useChange();
  return {
    add: (fields) => change((store) => store.addSignature(projectId, fields)),
    remove: (id) => change((store) => store.deleteSignature(projectId, id)),
  };
}
