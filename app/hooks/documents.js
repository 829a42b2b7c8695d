import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { createGenerationTime, mergeDocumentSets } from '../domain/documents/documentSet';
import { getDocumentPath, getVersionDirectory, printDocumentSet } from '../pdf/files';
import { DOCUMENT_KINDS } from '../pdf/templates';
import * as documents from '../services/documents';
import { useIsOffline } from './network';
import { useStoredValue } from './storedValue';

const SERVER_SETS_KEY = ['documents'];
const BACKUP_MUTATION_KEY = ['document-backup'];
// Uploads and deletions run in order, or a slow upload would restore a deleted set.
const BACKUP_SCOPE = { id: 'document-backup' };

function omitSet(documentSets, id) {
  return (documentSets ?? []).filter((documentSet) => documentSet.id !== id);
}

function useDeviceSets() {
  return useStoredValue('document-sets');
}

/** Each introduction, consigned listing and correction has its own draft, keyed by its id. */
export function useDocumentDraft(sourceId = 'new') {
  return useStoredValue(`document-draft:${sourceId}`);
}

/** The sets on this phone and in the account. `serverQuery` never blocks the phone's own. */
export function useDocumentSets({ shouldFetch = true } = {}) {
  const { user } = useSession();
  const { value: deviceSets, isLoading } = useDeviceSets();
  const serverQuery = useQuery({
    queryKey: SERVER_SETS_KEY,
    queryFn: () => documents.fetchDocumentSets(),
    enabled: shouldFetch && Boolean(user),
    meta: { persist: true, isPinned: true },
  });
  const serverSets = serverQuery.data;
  const documentSets = useMemo(
    () => mergeDocumentSets({ deviceSets: deviceSets ?? [], serverSets: serverSets ?? [] }),
    [deviceSets, serverSets],
  );
  return { documentSets, isLoading, serverQuery };
}

/** A query-like result for one set, whose `data` is null when it does not exist. */
export function useDocumentSet(id) {
  const { documentSets, isLoading, serverQuery } = useDocumentSets();
  const { error, isFetching, refetch } = serverQuery;
  const documentSet = documentSets.find((candidate) => candidate.id === id);
  const isMissing = !isLoading && serverQuery.data !== undefined && !isFetching;
  return { data: documentSet ?? (isMissing ? null : undefined), error, isFetching, refetch };
}

export function useBackUpDocumentSet() {
  const { documentFiles } = useDevice();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: BACKUP_MUTATION_KEY,
    scope: BACKUP_SCOPE,
    async mutationFn(documentSet) {
      const fileParts = {};
      for (const kind of DOCUMENT_KINDS) {
        fileParts[kind] = await documentFiles.getUploadPart(getDocumentPath(documentSet, kind));
      }
      return documents.uploadDocumentSet(documentSet, fileParts);
    },
    onSuccess(storedSet) {
      queryClient.setQueryData(SERVER_SETS_KEY, (serverSets) => [
        storedSet,
        ...omitSet(serverSets, storedSet.id),
      ]);
      queryClient.invalidateQueries({ queryKey: SERVER_SETS_KEY });
    },
  });
}

export function useIsBackingUp(documentSetId) {
  const predicate = ({ state }) => state.variables?.id === documentSetId;
  return useIsMutating({ mutationKey: BACKUP_MUTATION_KEY, predicate }) > 0;
}

/**
 * Returns `generateSet(details, previousSet?)`, which prints on the phone and resolves to the set.
 * When online it then tries the backup once, without waiting for it.
 */
export function useGenerateDocumentSet() {
  const { documentFiles } = useDevice();
  const deviceSets = useDeviceSets();
  const backup = useBackUpDocumentSet();
  const isOffline = useIsOffline();

  return async function generateSet(details, previousSet) {
    const id = previousSet?.id ?? randomUUID();
    const documentSet = { id, generated_at: createGenerationTime(previousSet), details };
    await printDocumentSet(documentFiles, documentSet);
    await deviceSets.saveValue([documentSet, ...omitSet(deviceSets.value, id)]);
    if (previousSet) await documentFiles.deleteDirectory(getVersionDirectory(previousSet));
    if (!isOffline) backup.mutate(documentSet);
    return documentSet;
  };
}

/** Returns the function that deletes the set everywhere. A known backup needs a connection. */
export function useDeleteDocumentSet(id) {
  const { documentFiles } = useDevice();
  const queryClient = useQueryClient();
  const deviceSets = useDeviceSets();
  const correctionDraft = useDocumentDraft(id);

  async function deleteBackup() {
    const hasBackup = queryClient.getQueryData(SERVER_SETS_KEY)?.some((set) => set.id === id);
    try {
      await documents.deleteDocumentSet(id);
    } catch (error) {
      if (hasBackup && error.status !== 404) throw error;
    }
    queryClient.setQueryData(SERVER_SETS_KEY, (sets) => sets && omitSet(sets, id));
  }

  const backupDeletion = useMutation({ scope: BACKUP_SCOPE, mutationFn: deleteBackup });

  return async function deleteSet() {
    await backupDeletion.mutateAsync();
    await deviceSets.saveValue(omitSet(deviceSets.value, id));
    await correctionDraft.saveValue(null);
    await documentFiles.deleteDirectory(id);
  };
}
