import { baseApi as api } from "./baseApi";
export const addTagTypes = ["health", "accounts"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: "POST",
          body: queryArg.signUpInput,
        }),
        invalidatesTags: ["accounts"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.signInInput,
        }),
        invalidatesTags: ["accounts"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["accounts"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type SignUpApiResponse =
  /** status 201 Successful Response */ SignedInAccount;
export type SignUpApiArg = {
  signUpInput: SignUpInput;
};
export type SignInApiResponse =
  /** status 200 Successful Response */ SignedInAccount;
export type SignInApiArg = {
  signInInput: SignInInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type Health = {
  status: "ok";
};
export type ErrorResponse = {
  message: string;
  code: string;
  fieldErrors: {
    [key: string]: string;
  } | null;
  requestId: string | null;
};
export type Role = "case_manager" | "provider";
export type UserOutput = {
  id: string;
  orgId: string;
  email: string | null;
  role: Role;
  isAdmin: boolean;
  displayName: string;
  phone: string | null;
  active: boolean;
  pushEnabled: boolean;
  emailEnabled: boolean;
};
export type OrganisationOutput = {
  id: string;
  name: string;
  timezone: string;
  phoneRegion: string;
  skills: string[];
  checkInRadiusM: number;
  createdAt: string;
};
export type SignedInAccount = {
  user: UserOutput;
  organisation: OrganisationOutput;
  hasProviderProfile: boolean;
  token: string;
};
export type SignUpInput = {
  email: string;
  password: string;
  displayName: string;
  organisationName: string;
  timezone: string;
  phoneRegion: string;
};
export type SignInInput = {
  email: string;
  password: string;
};
export type Account = {
  user: UserOutput;
  organisation: OrganisationOutput;
  hasProviderProfile: boolean;
};
export const {
  useGetHealthQuery,
  useSignUpMutation,
  useSignInMutation,
  useSignOutMutation,
  useGetAccountQuery,
} = injectedRtkApi;
