import { EMPTY_PROFILE, type Profile } from '../../domain/allotment';
import { api, defineRead, defineWrite } from '../../store/api';
import { getProfile, updateProfile } from './profileRepository';

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query(defineRead(getProfile, ['Profile'])),
    updateProfile: build.mutation(defineWrite(updateProfile, ['Profile'])),
  }),
});

export const { useUpdateProfileMutation } = profileApi;

export function useProfile(): Profile {
  return profileApi.useGetProfileQuery().data ?? EMPTY_PROFILE;
}
