export type PhotosApi = object;
