import { api, defineRead, defineWrite } from '../../store/api';
import { listNotes, saveNote } from './noteRepository';

const notesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotes: build.query(defineRead(listNotes, ['Notes'])),
    saveNote: build.mutation(defineWrite(saveNote, ['Notes'])),
  }),
});

export const { useListNotesQuery, useSaveNoteMutation } = notesApi;
