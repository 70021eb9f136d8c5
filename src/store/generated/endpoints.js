import { baseApi } from '../baseApi';

export const addTagTypes = [];
export const api = baseApi;
