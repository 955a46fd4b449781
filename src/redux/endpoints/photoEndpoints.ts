import {callService, serverApi} from '../baseApis';

export const {useGetPhotoUriQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    getPhotoUri: build.query<string, string>({
      queryFn: callService(({photoService}, photoId) => photoService.getPhotoUri(photoId)),
    }),
  }),
});
