import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "accounts",
  "live",
  "team",
  "providers",
  "matching",
  "visits",
  "places",
  "records",
  "notifications",
  "reports",
  "audit",
] as const;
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
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/forgot-password`,
          method: "POST",
          body: queryArg.forgotPasswordInput,
        }),
        invalidatesTags: ["accounts"],
      }),
      resetPassword: build.mutation<
        ResetPasswordApiResponse,
        ResetPasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset-password`,
          method: "POST",
          body: queryArg.resetPasswordInput,
        }),
        invalidatesTags: ["accounts"],
      }),
      getSignUpOptions: build.query<
        GetSignUpOptionsApiResponse,
        GetSignUpOptionsApiArg
      >({
        query: () => ({ url: `/auth/sign-up-options` }),
        providesTags: ["accounts"],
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
      previewInvite: build.query<PreviewInviteApiResponse, PreviewInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/auth/invite-preview`,
            method: "POST",
            body: queryArg.inviteLookupInput,
          }),
          providesTags: ["accounts"],
        },
      ),
      acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/auth/accept-invite`,
            method: "POST",
            body: queryArg.acceptInviteInput,
          }),
          invalidatesTags: ["accounts"],
        },
      ),
      describeLiveSocket: build.query<
        DescribeLiveSocketApiResponse,
        DescribeLiveSocketApiArg
      >({
        query: () => ({ url: `/live` }),
        providesTags: ["live"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "POST",
          body: queryArg.changePasswordInput,
        }),
        invalidatesTags: ["accounts"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      signOutEverywhere: build.mutation<
        SignOutEverywhereApiResponse,
        SignOutEverywhereApiArg
      >({
        query: () => ({ url: `/auth/logout-all`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["accounts"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.accountInput,
        }),
        invalidatesTags: ["accounts"],
      }),
      createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/auth/invite`,
            method: "POST",
            body: queryArg.inviteInput,
          }),
          invalidatesTags: ["team"],
        },
      ),
      createBulkInvites: build.mutation<
        CreateBulkInvitesApiResponse,
        CreateBulkInvitesApiArg
      >({
        query: (queryArg) => ({
          url: `/invites/bulk`,
          method: "POST",
          body: queryArg.bulkInviteInput,
        }),
        invalidatesTags: ["team"],
      }),
      listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
        query: (queryArg) => ({
          url: `/invites`,
          params: {
            q: queryArg.q,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["team"],
      }),
      resendInvite: build.mutation<ResendInviteApiResponse, ResendInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invites/${encodeURIComponent(String(queryArg.inviteId))}/resend`,
            method: "POST",
          }),
          invalidatesTags: ["team"],
        },
      ),
      createInviteLink: build.mutation<
        CreateInviteLinkApiResponse,
        CreateInviteLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/invites/${encodeURIComponent(String(queryArg.inviteId))}/link`,
          method: "POST",
        }),
        invalidatesTags: ["team"],
      }),
      revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invites/${encodeURIComponent(String(queryArg.inviteId))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["team"],
        },
      ),
      previewDeactivation: build.query<
        PreviewDeactivationApiResponse,
        PreviewDeactivationApiArg
      >({
        query: (queryArg) => ({
          url: `/team/${encodeURIComponent(String(queryArg.userId))}/deactivation-preview`,
        }),
        providesTags: ["team"],
      }),
      deactivateMember: build.mutation<
        DeactivateMemberApiResponse,
        DeactivateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/team/${encodeURIComponent(String(queryArg.userId))}/deactivate`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["team"],
      }),
      reactivateMember: build.mutation<
        ReactivateMemberApiResponse,
        ReactivateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/team/${encodeURIComponent(String(queryArg.userId))}/reactivate`,
          method: "POST",
        }),
        invalidatesTags: ["team"],
      }),
      previewAccountClosure: build.query<
        PreviewAccountClosureApiResponse,
        PreviewAccountClosureApiArg
      >({
        query: () => ({ url: `/me/closure-preview` }),
        providesTags: ["team"],
      }),
      closeAccount: build.mutation<CloseAccountApiResponse, CloseAccountApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/close`,
            method: "POST",
            body: queryArg.closeAccountInput,
          }),
          invalidatesTags: ["team"],
        },
      ),
      listTeam: build.query<ListTeamApiResponse, ListTeamApiArg>({
        query: (queryArg) => ({
          url: `/team`,
          params: {
            q: queryArg.q,
            section: queryArg.section,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["team"],
      }),
      getTeamMember: build.query<GetTeamMemberApiResponse, GetTeamMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/team/${encodeURIComponent(String(queryArg.userId))}`,
          }),
          providesTags: ["team"],
        },
      ),
      setVerifiedSkills: build.mutation<
        SetVerifiedSkillsApiResponse,
        SetVerifiedSkillsApiArg
      >({
        query: (queryArg) => ({
          url: `/team/${encodeURIComponent(String(queryArg.userId))}/verified-skills`,
          method: "PUT",
          body: queryArg.verifiedSkillsInput,
        }),
        invalidatesTags: ["team"],
      }),
      setAdminFlag: build.mutation<SetAdminFlagApiResponse, SetAdminFlagApiArg>(
        {
          query: (queryArg) => ({
            url: `/team/${encodeURIComponent(String(queryArg.userId))}/admin`,
            method: "PUT",
            body: queryArg.adminFlagInput,
          }),
          invalidatesTags: ["team"],
        },
      ),
      listColleagues: build.query<
        ListColleaguesApiResponse,
        ListColleaguesApiArg
      >({
        query: (queryArg) => ({
          url: `/colleagues`,
          params: {
            q: queryArg.q,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["team"],
      }),
      setOrganisationSkills: build.mutation<
        SetOrganisationSkillsApiResponse,
        SetOrganisationSkillsApiArg
      >({
        query: (queryArg) => ({
          url: `/organisation/skills`,
          method: "PUT",
          body: queryArg.skillListInput,
        }),
        invalidatesTags: ["team"],
      }),
      updateOrganisation: build.mutation<
        UpdateOrganisationApiResponse,
        UpdateOrganisationApiArg
      >({
        query: (queryArg) => ({
          url: `/organisation`,
          method: "PATCH",
          body: queryArg.organisationInput,
        }),
        invalidatesTags: ["team"],
      }),
      getProviderProfile: build.query<
        GetProviderProfileApiResponse,
        GetProviderProfileApiArg
      >({
        query: () => ({ url: `/me/provider-profile` }),
        providesTags: ["providers"],
      }),
      saveProviderProfile: build.mutation<
        SaveProviderProfileApiResponse,
        SaveProviderProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/me/provider-profile`,
          method: "PUT",
          body: queryArg.providerProfileInput,
        }),
        invalidatesTags: ["providers"],
      }),
      listTimeOff: build.query<ListTimeOffApiResponse, ListTimeOffApiArg>({
        query: () => ({ url: `/me/time-off` }),
        providesTags: ["providers"],
      }),
      addTimeOff: build.mutation<AddTimeOffApiResponse, AddTimeOffApiArg>({
        query: (queryArg) => ({
          url: `/me/time-off`,
          method: "POST",
          body: queryArg.timeOffInput,
        }),
        invalidatesTags: ["providers"],
      }),
      deleteTimeOff: build.mutation<
        DeleteTimeOffApiResponse,
        DeleteTimeOffApiArg
      >({
        query: (queryArg) => ({
          url: `/me/time-off/${encodeURIComponent(String(queryArg.timeOffId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["providers"],
      }),
      listOpenRequests: build.query<
        ListOpenRequestsApiResponse,
        ListOpenRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/open`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["matching"],
      }),
      getOpenRequest: build.query<
        GetOpenRequestApiResponse,
        GetOpenRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/open/${encodeURIComponent(String(queryArg.requestId))}`,
        }),
        providesTags: ["matching"],
      }),
      getMatchHints: build.query<GetMatchHintsApiResponse, GetMatchHintsApiArg>(
        {
          query: () => ({ url: `/matching/hints` }),
          providesTags: ["matching"],
        },
      ),
      previewMatches: build.query<
        PreviewMatchesApiResponse,
        PreviewMatchesApiArg
      >({
        query: (queryArg) => ({
          url: `/matching/preview`,
          method: "POST",
          body: queryArg.matchPreviewInput,
        }),
        providesTags: ["matching"],
      }),
      listCandidates: build.query<
        ListCandidatesApiResponse,
        ListCandidatesApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/candidates`,
        }),
        providesTags: ["matching"],
      }),
      askProvider: build.mutation<AskProviderApiResponse, AskProviderApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/ask`,
          method: "POST",
          body: queryArg.directOfferInput,
        }),
        invalidatesTags: ["matching"],
      }),
      createRequest: build.mutation<
        CreateRequestApiResponse,
        CreateRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/requests`,
          method: "POST",
          body: queryArg.requestInput,
        }),
        invalidatesTags: ["visits"],
      }),
      listRequests: build.query<ListRequestsApiResponse, ListRequestsApiArg>({
        query: (queryArg) => ({
          url: `/requests`,
          params: {
            scope: queryArg.scope,
            owner: queryArg.owner,
            q: queryArg.q,
            group: queryArg.group,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["visits"],
      }),
      createSeries: build.mutation<CreateSeriesApiResponse, CreateSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/requests/series`,
            method: "POST",
            body: queryArg.seriesInput,
          }),
          invalidatesTags: ["visits"],
        },
      ),
      previewSeries: build.query<PreviewSeriesApiResponse, PreviewSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/requests/series-preview`,
            params: {
              windowStart: queryArg.windowStart,
              windowEnd: queryArg.windowEnd,
              weekdays: queryArg.weekdays,
              weekCount: queryArg.weekCount,
            },
          }),
          providesTags: ["visits"],
        },
      ),
      editRequest: build.mutation<EditRequestApiResponse, EditRequestApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}`,
          method: "PATCH",
          body: queryArg.requestEditInput,
        }),
        invalidatesTags: ["visits"],
      }),
      getRequest: build.query<GetRequestApiResponse, GetRequestApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}`,
        }),
        providesTags: ["visits"],
      }),
      transferRequest: build.mutation<
        TransferRequestApiResponse,
        TransferRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/transfer`,
          method: "POST",
          body: queryArg.transferInput,
        }),
        invalidatesTags: ["visits"],
      }),
      transferAllRequests: build.mutation<
        TransferAllRequestsApiResponse,
        TransferAllRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/transfer`,
          method: "POST",
          body: queryArg.transferAllInput,
        }),
        invalidatesTags: ["visits"],
      }),
      listGroupRequests: build.query<
        ListGroupRequestsApiResponse,
        ListGroupRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/group`,
          params: {
            group: queryArg.group,
            scope: queryArg.scope,
            owner: queryArg.owner,
            q: queryArg.q,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["visits"],
      }),
      listAssignedVisits: build.query<
        ListAssignedVisitsApiResponse,
        ListAssignedVisitsApiArg
      >({
        query: () => ({ url: `/requests/assigned` }),
        providesTags: ["visits"],
      }),
      listEarlierPatients: build.query<
        ListEarlierPatientsApiResponse,
        ListEarlierPatientsApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/patients`,
          params: {
            q: queryArg.q,
          },
        }),
        providesTags: ["visits"],
      }),
      acceptRequest: build.mutation<
        AcceptRequestApiResponse,
        AcceptRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/accept`,
          method: "POST",
          body: queryArg.acceptInput,
        }),
        invalidatesTags: ["visits"],
      }),
      acceptSeries: build.mutation<AcceptSeriesApiResponse, AcceptSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/accept-series`,
            method: "POST",
          }),
          invalidatesTags: ["visits"],
        },
      ),
      startTravel: build.mutation<StartTravelApiResponse, StartTravelApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/en-route`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["visits"],
      }),
      checkIn: build.mutation<CheckInApiResponse, CheckInApiArg>({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/check-in`,
          method: "POST",
        }),
        invalidatesTags: ["visits"],
      }),
      completeVisit: build.mutation<
        CompleteVisitApiResponse,
        CompleteVisitApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/complete`,
          method: "POST",
          body: queryArg.completeInput,
        }),
        invalidatesTags: ["visits"],
      }),
      reportPosition: build.mutation<
        ReportPositionApiResponse,
        ReportPositionApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/position`,
          method: "POST",
          body: queryArg.positionReportInput,
        }),
        invalidatesTags: ["visits"],
      }),
      withdrawFromVisit: build.mutation<
        WithdrawFromVisitApiResponse,
        WithdrawFromVisitApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/withdraw`,
          method: "POST",
          body: queryArg.reasonInput,
        }),
        invalidatesTags: ["visits"],
      }),
      releaseProvider: build.mutation<
        ReleaseProviderApiResponse,
        ReleaseProviderApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/release`,
          method: "POST",
          body: queryArg.releaseInput,
        }),
        invalidatesTags: ["visits"],
      }),
      reopenRequest: build.mutation<
        ReopenRequestApiResponse,
        ReopenRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/reopen`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["visits"],
      }),
      cancelRequest: build.mutation<
        CancelRequestApiResponse,
        CancelRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/cancel`,
          method: "POST",
          body: queryArg.reasonInput,
        }),
        invalidatesTags: ["visits"],
      }),
      cancelSeries: build.mutation<CancelSeriesApiResponse, CancelSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/cancel-series`,
            method: "POST",
            body: queryArg.reasonInput,
          }),
          invalidatesTags: ["visits"],
        },
      ),
      markVisitMissed: build.mutation<
        MarkVisitMissedApiResponse,
        MarkVisitMissedApiArg
      >({
        query: (queryArg) => ({
          url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/mark-missed`,
          method: "POST",
          body: queryArg.markMissedInput,
        }),
        invalidatesTags: ["visits"],
      }),
      searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
        query: (queryArg) => ({
          url: `/places`,
          params: {
            q: queryArg.q,
          },
        }),
        providesTags: ["places"],
      }),
      createRecord: build.mutation<CreateRecordApiResponse, CreateRecordApiArg>(
        {
          query: (queryArg) => ({
            url: `/records`,
            method: "POST",
            body: queryArg.recordInput,
          }),
          invalidatesTags: ["records"],
        },
      ),
      listRecords: build.query<ListRecordsApiResponse, ListRecordsApiArg>({
        query: (queryArg) => ({
          url: `/records`,
          params: {
            status: queryArg.status,
            isOverdue: queryArg.isOverdue,
            visitRequestId: queryArg.visitRequestId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["records"],
      }),
      getRecordCounts: build.query<
        GetRecordCountsApiResponse,
        GetRecordCountsApiArg
      >({
        query: () => ({ url: `/records/counts` }),
        providesTags: ["records"],
      }),
      getRecord: build.query<GetRecordApiResponse, GetRecordApiArg>({
        query: (queryArg) => ({
          url: `/records/${encodeURIComponent(String(queryArg.recordId))}`,
        }),
        providesTags: ["records"],
      }),
      replyToRecord: build.mutation<
        ReplyToRecordApiResponse,
        ReplyToRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/records/${encodeURIComponent(String(queryArg.recordId))}/reply`,
          method: "POST",
          body: queryArg.recordReplyInput,
        }),
        invalidatesTags: ["records"],
      }),
      declineRecord: build.mutation<
        DeclineRecordApiResponse,
        DeclineRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/records/${encodeURIComponent(String(queryArg.recordId))}/decline`,
          method: "POST",
          body: queryArg.recordDeclineInput,
        }),
        invalidatesTags: ["records"],
      }),
      uploadAttachments: build.mutation<
        UploadAttachmentsApiResponse,
        UploadAttachmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/records/${encodeURIComponent(String(queryArg.recordId))}/attachments`,
          method: "POST",
          body: queryArg.bodyUploadAttachments,
        }),
        invalidatesTags: ["records"],
      }),
      getAttachment: build.query<GetAttachmentApiResponse, GetAttachmentApiArg>(
        {
          query: (queryArg) => ({
            url: `/records/${encodeURIComponent(String(queryArg.recordId))}/attachments/${encodeURIComponent(String(queryArg.attachmentId))}`,
          }),
          providesTags: ["records"],
        },
      ),
      removeAttachment: build.mutation<
        RemoveAttachmentApiResponse,
        RemoveAttachmentApiArg
      >({
        query: (queryArg) => ({
          url: `/records/${encodeURIComponent(String(queryArg.recordId))}/attachments/${encodeURIComponent(String(queryArg.attachmentId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["records"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["notifications"],
      }),
      getUnreadCount: build.query<
        GetUnreadCountApiResponse,
        GetUnreadCountApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read-all`, method: "POST" }),
        invalidatesTags: ["notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["notifications"],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            days: queryArg.days,
          },
        }),
        providesTags: ["reports"],
      }),
      exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/export`,
          params: {
            days: queryArg.days,
          },
        }),
        providesTags: ["reports"],
      }),
      listAccessLog: build.query<ListAccessLogApiResponse, ListAccessLogApiArg>(
        {
          query: (queryArg) => ({
            url: `/access-log`,
            params: {
              q: queryArg.q,
              category: queryArg.category,
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ["audit"],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  forgotPasswordInput: ForgotPasswordInput;
};
export type ResetPasswordApiResponse =
  /** status 200 Successful Response */ SignedInAccount;
export type ResetPasswordApiArg = {
  resetPasswordInput: ResetPasswordInput;
};
export type GetSignUpOptionsApiResponse =
  /** status 200 Successful Response */ SignUpOptions;
export type GetSignUpOptionsApiArg = void;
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
export type PreviewInviteApiResponse =
  /** status 200 Successful Response */ InvitePreview;
export type PreviewInviteApiArg = {
  inviteLookupInput: InviteLookupInput;
};
export type AcceptInviteApiResponse =
  /** status 201 Successful Response */ SignedInAccount;
export type AcceptInviteApiArg = {
  acceptInviteInput: AcceptInviteInput;
};
export type DescribeLiveSocketApiResponse = unknown;
export type DescribeLiveSocketApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordInput: ChangePasswordInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignOutEverywhereApiResponse = unknown;
export type SignOutEverywhereApiArg = void;
export type GetAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type UpdateAccountApiArg = {
  accountInput: AccountInput;
};
export type CreateInviteApiResponse =
  /** status 201 Successful Response */ CreatedInvite;
export type CreateInviteApiArg = {
  inviteInput: InviteInput;
};
export type CreateBulkInvitesApiResponse =
  /** status 200 Successful Response */ BulkInviteResults;
export type CreateBulkInvitesApiArg = {
  bulkInviteInput: BulkInviteInput;
};
export type ListInvitesApiResponse =
  /** status 200 Successful Response */ InvitePage;
export type ListInvitesApiArg = {
  q?: string;
  cursor?: string | null;
};
export type ResendInviteApiResponse =
  /** status 200 Successful Response */ SharedInvite;
export type ResendInviteApiArg = {
  inviteId: string;
};
export type CreateInviteLinkApiResponse =
  /** status 200 Successful Response */ SharedInvite;
export type CreateInviteLinkApiArg = {
  inviteId: string;
};
export type RevokeInviteApiResponse = unknown;
export type RevokeInviteApiArg = {
  inviteId: string;
};
export type PreviewDeactivationApiResponse =
  /** status 200 Successful Response */ DeactivationPreview;
export type PreviewDeactivationApiArg = {
  userId: string;
};
export type DeactivateMemberApiResponse =
  /** status 200 Successful Response */ TeamMemberDetail;
export type DeactivateMemberApiArg = {
  userId: string;
  body: DeactivationInput | null;
};
export type ReactivateMemberApiResponse =
  /** status 200 Successful Response */ TeamMemberDetail;
export type ReactivateMemberApiArg = {
  userId: string;
};
export type PreviewAccountClosureApiResponse =
  /** status 200 Successful Response */ DeactivationPreview;
export type PreviewAccountClosureApiArg = void;
export type CloseAccountApiResponse = unknown;
export type CloseAccountApiArg = {
  closeAccountInput: CloseAccountInput;
};
export type ListTeamApiResponse =
  /** status 200 Successful Response */ TeamPage;
export type ListTeamApiArg = {
  q?: string;
  section?: TeamSection | null;
  cursor?: string | null;
};
export type GetTeamMemberApiResponse =
  /** status 200 Successful Response */ TeamMemberDetail;
export type GetTeamMemberApiArg = {
  userId: string;
};
export type SetVerifiedSkillsApiResponse =
  /** status 200 Successful Response */ TeamMemberDetail;
export type SetVerifiedSkillsApiArg = {
  userId: string;
  verifiedSkillsInput: VerifiedSkillsInput;
};
export type SetAdminFlagApiResponse =
  /** status 200 Successful Response */ TeamMemberDetail;
export type SetAdminFlagApiArg = {
  userId: string;
  adminFlagInput: AdminFlagInput;
};
export type ListColleaguesApiResponse =
  /** status 200 Successful Response */ ColleaguePage;
export type ListColleaguesApiArg = {
  q?: string;
  cursor?: string | null;
};
export type SetOrganisationSkillsApiResponse =
  /** status 200 Successful Response */ OrganisationOutput;
export type SetOrganisationSkillsApiArg = {
  skillListInput: SkillListInput;
};
export type UpdateOrganisationApiResponse =
  /** status 200 Successful Response */ OrganisationOutput;
export type UpdateOrganisationApiArg = {
  organisationInput: OrganisationInput;
};
export type GetProviderProfileApiResponse =
  /** status 200 Successful Response */ ProviderProfileOutput;
export type GetProviderProfileApiArg = void;
export type SaveProviderProfileApiResponse =
  /** status 200 Successful Response */ ProviderProfileOutput;
export type SaveProviderProfileApiArg = {
  providerProfileInput: ProviderProfileInput;
};
export type ListTimeOffApiResponse =
  /** status 200 Successful Response */ TimeOffPage;
export type ListTimeOffApiArg = void;
export type AddTimeOffApiResponse =
  /** status 201 Successful Response */ TimeOffOutput;
export type AddTimeOffApiArg = {
  timeOffInput: TimeOffInput;
};
export type DeleteTimeOffApiResponse = unknown;
export type DeleteTimeOffApiArg = {
  timeOffId: string;
};
export type ListOpenRequestsApiResponse =
  /** status 200 Successful Response */ OpenRequestPage;
export type ListOpenRequestsApiArg = {
  cursor?: string | null;
};
export type GetOpenRequestApiResponse =
  /** status 200 Successful Response */ OpenRequestDetail;
export type GetOpenRequestApiArg = {
  requestId: string;
};
export type GetMatchHintsApiResponse =
  /** status 200 Successful Response */ MatchHints;
export type GetMatchHintsApiArg = void;
export type PreviewMatchesApiResponse =
  /** status 200 Successful Response */ MatchPreview;
export type PreviewMatchesApiArg = {
  matchPreviewInput: MatchPreviewInput;
};
export type ListCandidatesApiResponse =
  /** status 200 Successful Response */ RequestCandidates;
export type ListCandidatesApiArg = {
  requestId: string;
};
export type AskProviderApiResponse = unknown;
export type AskProviderApiArg = {
  requestId: string;
  directOfferInput: DirectOfferInput;
};
export type CreateRequestApiResponse =
  /** status 201 Successful Response */ VisitDetail;
export type CreateRequestApiArg = {
  requestInput: RequestInput;
};
export type ListRequestsApiResponse =
  /** status 200 Successful Response */ MonitorPage;
export type ListRequestsApiArg = {
  scope?: MonitorScope;
  owner?: MonitorOwner;
  q?: string;
  group?: MonitorGroup | null;
  cursor?: string | null;
};
export type CreateSeriesApiResponse =
  /** status 201 Successful Response */ VisitPage;
export type CreateSeriesApiArg = {
  seriesInput: SeriesInput;
};
export type PreviewSeriesApiResponse =
  /** status 200 Successful Response */ SeriesPreview;
export type PreviewSeriesApiArg = {
  windowStart: string;
  windowEnd: string;
  /** 0 is Sunday. Repeat the parameter. */
  weekdays: number[];
  weekCount: number;
};
export type EditRequestApiResponse =
  /** status 200 Successful Response */ VisitDetail;
export type EditRequestApiArg = {
  requestId: string;
  requestEditInput: RequestEditInput;
};
export type GetRequestApiResponse =
  /** status 200 Successful Response */ VisitDetail;
export type GetRequestApiArg = {
  requestId: string;
};
export type TransferRequestApiResponse = unknown;
export type TransferRequestApiArg = {
  requestId: string;
  transferInput: TransferInput;
};
export type TransferAllRequestsApiResponse =
  /** status 200 Successful Response */ TransferResult;
export type TransferAllRequestsApiArg = {
  transferAllInput: TransferAllInput;
};
export type ListGroupRequestsApiResponse =
  /** status 200 Successful Response */ MonitorGroupPage;
export type ListGroupRequestsApiArg = {
  group: MonitorGroup;
  scope?: MonitorScope;
  owner?: MonitorOwner;
  q?: string;
  cursor?: string | null;
};
export type ListAssignedVisitsApiResponse =
  /** status 200 Successful Response */ VisitPage;
export type ListAssignedVisitsApiArg = void;
export type ListEarlierPatientsApiResponse =
  /** status 200 Successful Response */ EarlierPatientPage;
export type ListEarlierPatientsApiArg = {
  q?: string;
};
export type AcceptRequestApiResponse =
  /** status 200 Successful Response */ VisitDetail;
export type AcceptRequestApiArg = {
  requestId: string;
  acceptInput: AcceptInput;
};
export type AcceptSeriesApiResponse =
  /** status 200 Successful Response */ SeriesAcceptance;
export type AcceptSeriesApiArg = {
  requestId: string;
};
export type StartTravelApiResponse =
  /** status 200 Successful Response */ VisitDetail;
export type StartTravelApiArg = {
  requestId: string;
  body: StartTravelInput | null;
};
export type CheckInApiResponse =
  /** status 200 Successful Response */ VisitDetail;
export type CheckInApiArg = {
  requestId: string;
};
export type CompleteVisitApiResponse =
  /** status 200 Successful Response */ VisitDetail;
export type CompleteVisitApiArg = {
  requestId: string;
  completeInput: CompleteInput;
};
export type ReportPositionApiResponse =
  /** status 200 Successful Response */ VisitDetail;
export type ReportPositionApiArg = {
  requestId: string;
  positionReportInput: PositionReportInput;
};
export type WithdrawFromVisitApiResponse = unknown;
export type WithdrawFromVisitApiArg = {
  requestId: string;
  reasonInput: ReasonInput;
};
export type ReleaseProviderApiResponse =
  /** status 200 Successful Response */ VisitDetail;
export type ReleaseProviderApiArg = {
  requestId: string;
  releaseInput: ReleaseInput;
};
export type ReopenRequestApiResponse =
  /** status 200 Successful Response */ VisitDetail;
export type ReopenRequestApiArg = {
  requestId: string;
  body: ReopenInput | null;
};
export type CancelRequestApiResponse =
  /** status 200 Successful Response */ VisitDetail;
export type CancelRequestApiArg = {
  requestId: string;
  reasonInput: ReasonInput;
};
export type CancelSeriesApiResponse =
  /** status 200 Successful Response */ SeriesCancellation;
export type CancelSeriesApiArg = {
  requestId: string;
  reasonInput: ReasonInput;
};
export type MarkVisitMissedApiResponse = unknown;
export type MarkVisitMissedApiArg = {
  requestId: string;
  markMissedInput: MarkMissedInput;
};
export type SearchPlacesApiResponse =
  /** status 200 Successful Response */ Place[];
export type SearchPlacesApiArg = {
  q: string;
};
export type CreateRecordApiResponse =
  /** status 201 Successful Response */ RecordDetailRead;
export type CreateRecordApiArg = {
  recordInput: RecordInput;
};
export type ListRecordsApiResponse =
  /** status 200 Successful Response */ RecordPage;
export type ListRecordsApiArg = {
  status?: RecordStatus | null;
  isOverdue?: boolean | null;
  visitRequestId?: string | null;
  cursor?: string | null;
};
export type GetRecordCountsApiResponse =
  /** status 200 Successful Response */ RecordCounts;
export type GetRecordCountsApiArg = void;
export type GetRecordApiResponse =
  /** status 200 Successful Response */ RecordDetailRead;
export type GetRecordApiArg = {
  recordId: string;
};
export type ReplyToRecordApiResponse =
  /** status 200 Successful Response */ RecordDetailRead;
export type ReplyToRecordApiArg = {
  recordId: string;
  recordReplyInput: RecordReplyInput;
};
export type DeclineRecordApiResponse =
  /** status 200 Successful Response */ RecordDetailRead;
export type DeclineRecordApiArg = {
  recordId: string;
  recordDeclineInput: RecordDeclineInput;
};
export type UploadAttachmentsApiResponse =
  /** status 200 Successful Response */ RecordDetailRead;
export type UploadAttachmentsApiArg = {
  recordId: string;
  bodyUploadAttachments: BodyUploadAttachments;
};
export type GetAttachmentApiResponse =
  /** status 200 Successful Response */ Blob;
export type GetAttachmentApiArg = {
  recordId: string;
  attachmentId: string;
};
export type RemoveAttachmentApiResponse =
  /** status 200 Successful Response */ RecordDetailRead;
export type RemoveAttachmentApiArg = {
  recordId: string;
  attachmentId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
};
export type GetUnreadCountApiResponse =
  /** status 200 Successful Response */ UnreadCount;
export type GetUnreadCountApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type GetReportApiResponse = /** status 200 Successful Response */ Report;
export type GetReportApiArg = {
  days: ReportDays;
};
export type ExportReportApiResponse =
  /** status 200 Successful Response */ string;
export type ExportReportApiArg = {
  days: ReportDays;
};
export type ListAccessLogApiResponse =
  /** status 200 Successful Response */ AccessLogPage;
export type ListAccessLogApiArg = {
  q?: string;
  category?: AccessCategory | null;
  cursor?: string | null;
};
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
export type ForgotPasswordInput = {
  email: string;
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
export type ResetPasswordInput = {
  resetToken: string;
  newPassword: string;
};
export type TimezoneOption = {
  name: string;
  countryName: string;
};
export type CountryOption = {
  code: string;
  name: string;
};
export type SignUpOptions = {
  timezones: TimezoneOption[];
  countries: CountryOption[];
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
export type InvitePreview = {
  organisationName: string;
  email: string;
  role: Role | null;
  isAdmin: boolean;
  expiresAt: string;
};
export type InviteLookupInput = {
  inviteToken: string;
};
export type AcceptInviteInput = {
  inviteToken: string;
  password: string;
  displayName: string;
  role?: Role | null;
};
export type SignalType = "ready" | "resync" | "heartbeat";
export type LiveSignal = {
  type: SignalType;
};
export type EventType =
  | "request_changed"
  | "record_changed"
  | "notifications_changed"
  | "team_changed"
  | "account_changed"
  | "sessions_ended";
export type LiveEvent = {
  type: EventType;
  subjectId: string | null;
};
export type NotificationKind =
  | "request_offered"
  | "request_offered_directly"
  | "request_cancelled"
  | "provider_released"
  | "record_requested"
  | "request_accepted"
  | "provider_withdrew"
  | "provider_deactivated"
  | "request_transferred"
  | "request_unfilled"
  | "request_at_risk"
  | "request_late"
  | "request_expired"
  | "arrival_delayed"
  | "record_fulfilled"
  | "record_declined"
  | "visit_missed";
export type NotificationItem = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  requestId: string;
  recordId: string | null;
  visitCount: number;
  createdAt: string;
  readAt: string | null;
};
export type PushMessage = {
  type: "push";
  notification: NotificationItem;
};
export type LiveMessage = LiveSignal | LiveEvent | PushMessage;
export type ChangePasswordInput = {
  currentPassword: string;
  newPassword: string;
};
export type Account = {
  user: UserOutput;
  organisation: OrganisationOutput;
  hasProviderProfile: boolean;
};
export type AccountInput = {
  displayName?: string | null;
  phone?: string | null;
  pushEnabled?: boolean | null;
  emailEnabled?: boolean | null;
};
export type InviteStatus = "pending" | "expired";
export type InviteOutput = {
  id: string;
  orgId: string;
  email: string;
  role: Role | null;
  isAdmin: boolean;
  status: InviteStatus;
  createdAt: string;
  expiresAt: string;
};
export type CreatedInvite = {
  invite: InviteOutput;
  inviteToken: string;
  inviteLink: string;
  token: string;
  user: UserOutput;
};
export type InviteInput = {
  role?: Role | null;
  isAdmin?: boolean;
  email: string;
};
export type BulkInviteStatus =
  | "invited"
  | "already_invited"
  | "already_member"
  | "deactivated_member"
  | "invalid";
export type BulkInviteResult = {
  email: string;
  status: BulkInviteStatus;
  inviteId: string | null;
};
export type BulkInviteResults = {
  items: BulkInviteResult[];
};
export type BulkInviteInput = {
  role?: Role | null;
  isAdmin?: boolean;
  emails: string;
};
export type InvitePage = {
  items: InviteOutput[];
  nextCursor: string | null;
  totalCount: number;
};
export type SharedInvite = {
  invite: InviteOutput;
  inviteToken: string;
  inviteLink: string;
};
export type DeactivationPreview = {
  isLastAdmin: boolean;
  requiresSuccessor: boolean;
  /** Move to the successor. */
  unfinishedRequestCount: number;
  /** Accepted or en route; they return to open. */
  releasedVisitCount: number;
  /** Stay assigned; their case manager is told. */
  checkedInVisitCount: number;
  /** Declined for a provider; move to the successor for a case manager. */
  pendingRecordCount: number;
  /** Sent or shared by this admin; they expire. */
  pendingInviteCount: number;
};
export type TeamSection = "skills_to_verify" | "providers" | "case_managers";
export type ProviderType = "doctor" | "nurse" | "physical_therapist" | "other";
export type AvailabilitySlot = {
  weekday: number;
  startMinute: number;
  endMinute: number;
};
export type TeamMemberDetail = {
  id: string;
  section: TeamSection;
  displayName: string;
  email: string;
  phone: string | null;
  role: Role;
  isAdmin: boolean;
  active: boolean;
  providerType: ProviderType | null;
  otherTypeLabel: string | null;
  radiusKm: number | null;
  skills: string[];
  verifiedSkills: string[];
  baseAddress: string | null;
  availability: AvailabilitySlot[];
  createdAt: string;
};
export type DeactivationInput = {
  successorId?: string | null;
};
export type CloseAccountInput = {
  successorId?: string | null;
  password: string;
};
export type TeamMember = {
  id: string;
  section: TeamSection;
  displayName: string;
  email: string;
  phone: string | null;
  role: Role;
  isAdmin: boolean;
  active: boolean;
  providerType: ProviderType | null;
  otherTypeLabel: string | null;
  radiusKm: number | null;
  skills: string[];
  verifiedSkills: string[];
};
export type TeamSectionCounts = {
  skillsToVerify: number;
  providers: number;
  caseManagers: number;
};
export type TeamPage = {
  items: TeamMember[];
  nextCursor: string | null;
  sectionCounts: TeamSectionCounts;
  totalCount: number;
};
export type VerifiedSkillsInput = {
  verifiedSkills: string[];
};
export type AdminFlagInput = {
  isAdmin: boolean;
};
export type Colleague = {
  id: string;
  displayName: string;
  email: string;
  isAdmin: boolean;
};
export type ColleaguePage = {
  items: Colleague[];
  nextCursor: string | null;
};
export type SkillRenameInput = {
  oldName: string;
  newName: string;
};
export type SkillListInput = {
  skills: string[];
  renames?: SkillRenameInput[];
  previousSkills?: string[] | null;
};
export type OrganisationInput = {
  checkInRadiusM: number;
};
export type ProviderProfileOutput = {
  userId: string;
  providerType: ProviderType;
  otherTypeLabel: string | null;
  skills: string[];
  verifiedSkills: string[];
  baseAddress: string;
  baseLat: number;
  baseLng: number;
  radiusKm: number;
  availability: AvailabilitySlot[];
  phone: string | null;
};
export type ProviderProfileInput = {
  providerType: ProviderType;
  otherTypeLabel?: string | null;
  skills: string[];
  baseAddress: string;
  baseLat: number;
  baseLng: number;
  radiusKm: number;
  availability: AvailabilitySlot[];
  phone: string;
};
export type Status =
  | "open"
  | "accepted"
  | "en_route"
  | "checked_in"
  | "completed"
  | "cancelled"
  | "expired";
export type CollidingVisit = {
  id: string;
  number: number;
  status: Status;
  neighbourhood: string;
  windowStart: string;
  windowEnd: string;
  durationMin: number;
};
export type TimeOffOutput = {
  id: string;
  startDate: string;
  endDate: string;
  collidingVisits: CollidingVisit[];
};
export type TimeOffPage = {
  items: TimeOffOutput[];
  nextCursor: string | null;
};
export type TimeOffInput = {
  startDate: string;
  endDate: string;
};
export type Urgency = "routine" | "urgent";
export type OpenRequest = {
  id: string;
  number: number;
  version: number;
  providerType: ProviderType;
  requiredSkills: string[];
  windowStart: string;
  windowEnd: string;
  durationMin: number;
  urgency: Urgency;
  neighbourhood: string;
  /** From the provider's base, rounded to 0.5 km. */
  distanceKm: number;
  /** How many open visits of its series match the provider; 1 for a single visit. */
  seriesSize: number;
  isDirectOffer: boolean;
};
export type OpenRequestPage = {
  items: OpenRequest[];
  nextCursor: string | null;
  /** The rows of all pages. A series is one row. */
  totalCount: number;
};
export type TravelOrigin = "base" | "previous_visit";
export type TravelFeasibility = {
  origin: TravelOrigin;
  minutesFromOrigin: number;
  /** The provider can arrive within the window. */
  isReachable: boolean;
  /** Null when no visit follows soon. */
  minutesToNextVisit: number | null;
  /** True when no visit follows soon. */
  isInTimeForNextVisit: boolean;
};
export type OpenRequestDetail = {
  id: string;
  number: number;
  version: number;
  providerType: ProviderType;
  requiredSkills: string[];
  windowStart: string;
  windowEnd: string;
  durationMin: number;
  urgency: Urgency;
  neighbourhood: string;
  /** From the provider's base, rounded to 0.5 km. */
  distanceKm: number;
  /** How many open visits of its series match the provider; 1 for a single visit. */
  seriesSize: number;
  isDirectOffer: boolean;
  travelFeasibility: TravelFeasibility;
};
export type RadiusHint = {
  radiusKm: number;
  requestCount: number;
};
export type SkillHint = {
  skill: string;
  requestCount: number;
  /** True when the skill awaits only verification. */
  isInProfile: boolean;
};
export type MatchHints = {
  widerRadius: RadiusHint | null;
  missingSkills: SkillHint[];
  outsideAvailabilityCount: number;
  timeOffCount: number;
  overlapCount: number;
};
export type ExclusionCounts = {
  providerType: number;
  skills: number;
  distance: number;
  availability: number;
  timeOff: number;
  overlap: number;
};
export type SuggestedStart = {
  windowStart: string;
  freeCount: number;
};
export type MatchPreview = {
  matchCount: number;
  exclusionCounts: ExclusionCounts;
  /** Up to three, earliest first, and only when `matchCount` is 0. */
  suggestedStarts: SuggestedStart[];
};
export type MatchPreviewInput = {
  providerType: ProviderType;
  requiredSkills?: string[];
  lat: number;
  lng: number;
  windowStart: string;
  durationMin: number;
};
export type MatchingProvider = {
  id: string;
  displayName: string;
  phone: string | null;
  providerType: ProviderType;
  otherTypeLabel: string | null;
  distanceKm: number;
  hasVisitedPatient: boolean;
  isAsked: boolean;
};
export type Criterion =
  | "provider_type"
  | "skills"
  | "distance"
  | "availability"
  | "time_off"
  | "overlap";
export type UnmatchedProvider = {
  id: string;
  displayName: string;
  phone: string | null;
  providerType: ProviderType;
  otherTypeLabel: string | null;
  distanceKm: number;
  hasVisitedPatient: boolean;
  failedCriterion: Criterion;
};
export type RequestCandidates = {
  matchingProviders: MatchingProvider[];
  unmatchedProviders: UnmatchedProvider[];
};
export type DirectOfferInput = {
  providerId: string;
};
export type Timeliness = "on_time" | "at_risk" | "late" | "unfilled";
export type MissedReasonCode =
  "not_home" | "refused" | "hospitalised" | "unsafe" | "other";
export type GeocodePrecision = "address" | "postcode";
export type Action =
  | "accept"
  | "start_travel"
  | "check_in"
  | "complete"
  | "withdraw"
  | "release"
  | "release_deactivated"
  | "cancel"
  | "mark_missed"
  | "expire"
  | "reopen";
export type LocationVerdict =
  "at_address" | "away" | "inconclusive" | "not_shared";
export type TimelineEvent = {
  id: number;
  action: Action;
  fromStatus: Status;
  toStatus: Status;
  actorId: string | null;
  actorName: string | null;
  at: string;
  reason: string | null;
  expectedArrivalAt: string | null;
  /** For check-in and completion. */
  locationVerdict: LocationVerdict | null;
  distanceM: number | null;
  accuracyM: number | null;
};
export type SeriesProgress = {
  /** 1 for the first visit. */
  position: number;
  size: number;
  /** How many visits cancelling the series would cancel. */
  remainingCount: number;
};
export type VisitDetail = {
  windowStart: string;
  windowEnd: string;
  id: string;
  number: number;
  status: Status;
  /** Null once cancelled or expired. */
  timeliness: Timeliness | null;
  providerType: ProviderType;
  requiredSkills: string[];
  durationMin: number;
  urgency: Urgency;
  seriesId: string | null;
  offeredCount: number;
  providerName: string | null;
  enRouteAt: string | null;
  expectedArrivalAt: string | null;
  checkedInAt: string | null;
  completedAt: string | null;
  /** Set when a cancelled request is a missed visit. */
  missedReasonCode: MissedReasonCode | null;
  patientName: string;
  patientPhone: string;
  address: string;
  addressUnit: string;
  lat: number;
  lng: number;
  geocodePrecision: GeocodePrecision;
  accessNotes: string;
  version: number;
  neighbourhood: string;
  notes: string;
  ownerId: string;
  ownerName: string;
  ownerPhone: string | null;
  assignedProviderId: string | null;
  providerPhone: string | null;
  providerOtherTypeLabel: string | null;
  acceptedAt: string | null;
  cancelledAt: string | null;
  cancelReason: string | null;
  visitNote: string | null;
  createdBy: string;
  createdAt: string;
  updatedAt: string;
  events: TimelineEvent[];
  series: SeriesProgress | null;
  allowedActions: Action[];
  canEdit: boolean;
  canTransfer: boolean;
  canTakeOver: boolean;
};
export type RequestInput = {
  patientName: string;
  patientPhone: string;
  address: string;
  addressUnit?: string;
  lat: number;
  lng: number;
  geocodePrecision?: GeocodePrecision;
  accessNotes?: string;
  providerType: ProviderType;
  requiredSkills?: string[];
  windowStart: string;
  windowEnd: string;
  durationMin: number;
  urgency?: Urgency;
  notes?: string;
  draftId?: string | null;
};
export type MonitorGroup =
  | "late"
  | "at_risk"
  | "unfilled"
  | "expired"
  | "on_time"
  | "completed"
  | "cancelled";
export type MonitorRow = {
  windowStart: string;
  windowEnd: string;
  id: string;
  number: number;
  status: Status;
  /** Null once cancelled or expired. */
  timeliness: Timeliness | null;
  providerType: ProviderType;
  requiredSkills: string[];
  durationMin: number;
  urgency: Urgency;
  seriesId: string | null;
  offeredCount: number;
  providerName: string | null;
  enRouteAt: string | null;
  expectedArrivalAt: string | null;
  checkedInAt: string | null;
  completedAt: string | null;
  /** Set when a cancelled request is a missed visit. */
  missedReasonCode: MissedReasonCode | null;
  group: MonitorGroup;
  patientInitials: string;
  /** Null for the caller's own requests. */
  ownerName: string | null;
};
export type GroupCounts = {
  late: number;
  at_risk: number;
  unfilled: number;
  expired: number;
  on_time: number;
  completed: number;
  cancelled: number;
};
export type GroupCursor = {
  group: MonitorGroup;
  cursor: string;
};
export type MonitorPage = {
  items: MonitorRow[];
  nextCursor: string | null;
  groupCounts: GroupCounts;
  groupCursors: GroupCursor[];
  /** Whether one exists outside this filter too. */
  hasAnyRequest: boolean;
};
export type MonitorScope = "today" | "week" | "all";
export type MonitorOwner = "mine" | "everyone";
export type Visit = {
  windowStart: string;
  windowEnd: string;
  id: string;
  number: number;
  status: Status;
  /** Null once cancelled or expired. */
  timeliness: Timeliness | null;
  providerType: ProviderType;
  requiredSkills: string[];
  durationMin: number;
  urgency: Urgency;
  seriesId: string | null;
  offeredCount: number;
  providerName: string | null;
  enRouteAt: string | null;
  expectedArrivalAt: string | null;
  checkedInAt: string | null;
  completedAt: string | null;
  /** Set when a cancelled request is a missed visit. */
  missedReasonCode: MissedReasonCode | null;
  patientName: string;
  patientPhone: string;
  address: string;
  addressUnit: string;
  lat: number;
  lng: number;
  geocodePrecision: GeocodePrecision;
  accessNotes: string;
  version: number;
  neighbourhood: string;
  notes: string;
  ownerId: string;
  ownerName: string;
  ownerPhone: string | null;
  assignedProviderId: string | null;
  providerPhone: string | null;
  providerOtherTypeLabel: string | null;
  acceptedAt: string | null;
  cancelledAt: string | null;
  cancelReason: string | null;
  visitNote: string | null;
  createdBy: string;
  createdAt: string;
  updatedAt: string;
};
export type VisitPage = {
  items: Visit[];
  nextCursor: string | null;
};
export type SeriesInput = {
  patientName: string;
  patientPhone: string;
  address: string;
  addressUnit?: string;
  lat: number;
  lng: number;
  geocodePrecision?: GeocodePrecision;
  accessNotes?: string;
  providerType: ProviderType;
  requiredSkills?: string[];
  windowStart: string;
  windowEnd: string;
  durationMin: number;
  urgency?: Urgency;
  notes?: string;
  draftId?: string | null;
  /** 0 is Sunday. */
  weekdays: number[];
  weekCount: number;
};
export type VisitWindow = {
  windowStart: string;
  windowEnd: string;
};
export type SeriesPreview = {
  items: VisitWindow[];
};
export type RequestEditInput = {
  version: number;
  patientName?: string | null;
  patientPhone?: string | null;
  address?: string | null;
  addressUnit?: string | null;
  lat?: number | null;
  lng?: number | null;
  geocodePrecision?: GeocodePrecision | null;
  accessNotes?: string | null;
  providerType?: ProviderType | null;
  requiredSkills?: string[] | null;
  windowStart?: string | null;
  windowEnd?: string | null;
  durationMin?: number | null;
  urgency?: Urgency | null;
  notes?: string | null;
};
export type TransferInput = {
  ownerId: string;
};
export type TransferResult = {
  transferredCount: number;
};
export type TransferAllInput = {
  ownerId: string;
  /** The caller by default. Only an admin may name someone else. */
  fromUserId?: string | null;
};
export type MonitorGroupPage = {
  items: MonitorRow[];
  nextCursor: string | null;
};
export type EarlierPatient = {
  patientName: string;
  patientPhone: string;
  address: string;
  addressUnit: string;
  lat: number;
  lng: number;
  geocodePrecision: GeocodePrecision;
  accessNotes: string;
  lastWindowStart: string;
};
export type EarlierPatientPage = {
  items: EarlierPatient[];
  nextCursor: string | null;
};
export type AcceptInput = {
  version: number;
};
export type VisitReference = {
  windowStart: string;
  windowEnd: string;
  id: string;
  number: number;
};
export type AcceptRefusal =
  | "already_taken"
  | "overlapping_visit"
  | "outside_availability"
  | "time_off"
  | "not_matching";
export type SkippedVisit = {
  windowStart: string;
  windowEnd: string;
  id: string;
  number: number;
  reason: AcceptRefusal;
};
export type SeriesAcceptance = {
  accepted: VisitReference[];
  skipped: SkippedVisit[];
};
export type PositionInput = {
  lat: number;
  lng: number;
  accuracyM: number;
};
export type StartTravelInput = {
  position?: PositionInput | null;
};
export type CompleteInput = {
  visitNote: string;
};
export type PositionReportInput = {
  lat: number;
  lng: number;
  accuracyM: number;
  action: "start_travel" | "check_in" | "complete";
};
export type ReasonInput = {
  reason: string;
};
export type ReleaseInput = {
  reason: string;
  /** Keeps a late retry from releasing the next provider. */
  version?: number | null;
};
export type ReopenInput = {
  windowStart?: string | null;
  windowEnd?: string | null;
};
export type SeriesCancellation = {
  cancelledCount: number;
};
export type MarkMissedInput = {
  reasonCode: MissedReasonCode;
  note?: string | null;
};
export type Place = {
  label: string;
  lat: number;
  lng: number;
  geocodePrecision: GeocodePrecision;
  /** The unit typed in the query ("Apt 2"), or empty. `label` never includes it. */
  addressUnit: string;
};
export type RecordType = "visit_note" | "vitals" | "medication_list" | "other";
export type RecordStatus = "pending" | "fulfilled" | "declined";
export type RecordDetail = {
  id: string;
  visitRequestId: string;
  requestNumber: number;
  patientName: string;
  visitWindowStart: string;
  providerId: string;
  providerName: string;
  caseManagerName: string;
  recordTypes: RecordType[];
  dueDate: string;
  status: RecordStatus;
  isOverdue: boolean;
  answeredAt: string | null;
  createdAt: string;
  updatedAt: string;
  requestedBy: string;
  reason: string;
  message: string;
  replyText: string | null;
  declineReason: string | null;
  attachmentIds: string[];
};
export type RecordDetailRead = {
  id: string;
  visitRequestId: string;
  requestNumber: number;
  patientName: string;
  visitWindowStart: string;
  providerId: string;
  providerName: string;
  caseManagerName: string;
  recordTypes: RecordType[];
  dueDate: string;
  status: RecordStatus;
  isOverdue: boolean;
  answeredAt: string | null;
  createdAt: string;
  updatedAt: string;
  requestedBy: string;
  reason: string;
  message: string;
  replyText: string | null;
  declineReason: string | null;
  attachmentIds: string[];
  /** Paths under the API's address, which take the bearer token like any other call. */
  attachmentUrls: string[];
};
export type RecordInput = {
  visitRequestId: string;
  recordTypes: RecordType[];
  reason: string;
  dueDate: string;
  message?: string;
};
export type RecordSummary = {
  id: string;
  visitRequestId: string;
  requestNumber: number;
  patientName: string;
  visitWindowStart: string;
  providerId: string;
  providerName: string;
  caseManagerName: string;
  recordTypes: RecordType[];
  dueDate: string;
  status: RecordStatus;
  isOverdue: boolean;
  answeredAt: string | null;
  createdAt: string;
  updatedAt: string;
};
export type RecordPage = {
  items: RecordSummary[];
  nextCursor: string | null;
};
export type RecordCounts = {
  /** Includes the overdue ones. */
  pendingCount: number;
  overdueCount: number;
};
export type RecordReplyInput = {
  replyText?: string;
};
export type RecordDeclineInput = {
  reason: string;
};
export type BodyUploadAttachments = {
  files: Blob[];
};
export type NotificationPage = {
  items: NotificationItem[];
  nextCursor: string | null;
};
export type UnreadCount = {
  unreadCount: number;
};
export type DailyPunctuality = {
  date: string;
  onTimeCount: number;
  lateCount: number;
};
export type ProviderPunctuality = {
  providerId: string;
  displayName: string;
  onTimeCount: number;
  lateCount: number;
  onTimeRate: number;
};
export type Report = {
  startDate: string;
  endDate: string;
  /** Completed visits that were on time. */
  onTimeCount: number;
  /** Late visits, whether completed or still unfinished. */
  lateCount: number;
  onTimeRate: number | null;
  /** For as many days before `startDate`. */
  previousOnTimeRate: number | null;
  /** Requests whose window has started and that a provider took, missed included. */
  filledCount: number;
  /** Requests that expired with no provider. */
  unfilledCount: number;
  fillRate: number | null;
  /** From creation to acceptance. */
  medianAcceptMinutes: number | null;
  missedCount: number;
  /** Every day of the period, earliest first. */
  daily: DailyPunctuality[];
  /** Lowest on-time rate first. */
  providers: ProviderPunctuality[];
};
export type ReportDays = 7 | 30 | 90;
export type AccessAction =
  | "request_viewed"
  | "visits_listed"
  | "patients_suggested"
  | "records_listed"
  | "record_viewed"
  | "photos_viewed"
  | "visits_exported"
  | "signed_in"
  | "sign_in_failed"
  | "password_changed"
  | "invite_sent"
  | "invite_shared"
  | "invite_revoked"
  | "skills_verified"
  | "skill_list_changed"
  | "check_in_radius_changed"
  | "admin_granted"
  | "admin_revoked"
  | "member_deactivated"
  | "member_reactivated"
  | "account_closed"
  | "requests_transferred";
export type AccessLogItem = {
  id: number;
  action: AccessAction;
  at: string;
  actorId: string;
  actorName: string;
  /** The member whom the action affected. */
  subjectName: string | null;
  /** An IP address, an invited e-mail address, skill names or a radius in metres. */
  detail: string | null;
  /** At most 100, starting with the one searched for. */
  requestNumbers: number[];
  requestCount: number;
};
export type AccessLogPage = {
  items: AccessLogItem[];
  nextCursor: string | null;
};
export type AccessCategory = "patient_data" | "sign_in" | "admin";
export const {
  useGetHealthQuery,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useGetSignUpOptionsQuery,
  useSignUpMutation,
  useSignInMutation,
  usePreviewInviteQuery,
  useAcceptInviteMutation,
  useDescribeLiveSocketQuery,
  useChangePasswordMutation,
  useSignOutMutation,
  useSignOutEverywhereMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useCreateInviteMutation,
  useCreateBulkInvitesMutation,
  useListInvitesQuery,
  useResendInviteMutation,
  useCreateInviteLinkMutation,
  useRevokeInviteMutation,
  usePreviewDeactivationQuery,
  useDeactivateMemberMutation,
  useReactivateMemberMutation,
  usePreviewAccountClosureQuery,
  useCloseAccountMutation,
  useListTeamQuery,
  useGetTeamMemberQuery,
  useSetVerifiedSkillsMutation,
  useSetAdminFlagMutation,
  useListColleaguesQuery,
  useSetOrganisationSkillsMutation,
  useUpdateOrganisationMutation,
  useGetProviderProfileQuery,
  useSaveProviderProfileMutation,
  useListTimeOffQuery,
  useAddTimeOffMutation,
  useDeleteTimeOffMutation,
  useListOpenRequestsQuery,
  useGetOpenRequestQuery,
  useGetMatchHintsQuery,
  usePreviewMatchesQuery,
  useListCandidatesQuery,
  useAskProviderMutation,
  useCreateRequestMutation,
  useListRequestsQuery,
  useCreateSeriesMutation,
  usePreviewSeriesQuery,
  useEditRequestMutation,
  useGetRequestQuery,
  useTransferRequestMutation,
  useTransferAllRequestsMutation,
  useListGroupRequestsQuery,
  useListAssignedVisitsQuery,
  useListEarlierPatientsQuery,
  useAcceptRequestMutation,
  useAcceptSeriesMutation,
  useStartTravelMutation,
  useCheckInMutation,
  useCompleteVisitMutation,
  useReportPositionMutation,
  useWithdrawFromVisitMutation,
  useReleaseProviderMutation,
  useReopenRequestMutation,
  useCancelRequestMutation,
  useCancelSeriesMutation,
  useMarkVisitMissedMutation,
  useSearchPlacesQuery,
  useCreateRecordMutation,
  useListRecordsQuery,
  useGetRecordCountsQuery,
  useGetRecordQuery,
  useReplyToRecordMutation,
  useDeclineRecordMutation,
  useUploadAttachmentsMutation,
  useGetAttachmentQuery,
  useRemoveAttachmentMutation,
  useListNotificationsQuery,
  useGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useGetReportQuery,
  useExportReportQuery,
  useListAccessLogQuery,
} = injectedRtkApi;
