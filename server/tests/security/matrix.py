"""The status that each route gives each caller. `Agency` describes the callers and the rows.

The last column, where there is one, is the status of the request that `requestId` names.
"""

from dataclasses import dataclass

CALLER_NAMES = [
    *("owner", "admin", "colleague", "other_admin"),
    *("assignee", "unassigned", "withdrawn", "other_provider"),
]

# These ignore the token.
PUBLIC_STATUSES = {
    "GET /health": 200,
    "GET /live": 426,
    "GET /auth/sign-up-options": 200,
    "POST /auth/signup": 201,
    "POST /auth/login": 200,
    "POST /auth/forgot-password": 204,
    "POST /auth/reset-password": 404,
    "POST /auth/invite-preview": 200,
    "POST /auth/accept-invite": 201,
}

#                                                      case managers     providers
#                                                      own adm col oth   asg una wit oth
TABLE = """
POST   /auth/logout                                    204 204 204 204   204 204 204 204
POST   /auth/logout-all                                204 204 204 204   204 204 204 204
GET    /me                                             200 200 200 200   200 200 200 200
PATCH  /me                                             200 200 200 200   200 200 200 200
POST   /me/password                                    204 204 204 204   204 204 204 204
GET    /me/closure-preview                             200 200 200 200   200 200 200 200
POST   /me/close                                       204 409 204 409   204 204 204 204
GET    /me/provider-profile                            403 403 403 403   200 200 200 200
PUT    /me/provider-profile                            403 403 403 403   200 200 200 200
GET    /me/time-off                                    403 403 403 403   200 200 200 200
POST   /me/time-off                                    403 403 403 403   201 201 201 201
DELETE /me/time-off/{timeOffId}                        403 403 403 403   204 404 404 404

POST   /auth/invite                                    403 201 403 201   403 403 403 403
GET    /invites                                        403 200 403 200   403 403 403 403
POST   /invites/bulk                                   403 200 403 200   403 403 403 403
POST   /invites/{inviteId}/resend                      403 200 403 404   403 403 403 403
POST   /invites/{inviteId}/link                        403 200 403 404   403 403 403 403
DELETE /invites/{inviteId}                             403 204 403 404   403 403 403 403
GET    /team                                           403 200 403 200   403 403 403 403
GET    /team/{userId}                                  403 200 403 404   403 403 403 403
GET    /team/{userId}/deactivation-preview             403 200 403 404   403 403 403 403
POST   /team/{userId}/deactivate                       403 200 403 404   403 403 403 403
POST   /team/{userId}/reactivate                       403 200 403 404   403 403 403 403
PUT    /team/{userId}/verified-skills                  403 200 403 404   403 403 403 403
PUT    /team/{userId}/admin                            403 200 403 404   403 403 403 403
PUT    /organisation/skills                            403 200 403 200   403 403 403 403
PATCH  /organisation                                   403 200 403 200   403 403 403 403
GET    /access-log                                     403 200 403 200   403 403 403 403
GET    /colleagues                                     200 200 200 200   403 403 403 403

GET    /places                                         200 200 200 200   200 200 200 200
GET    /reports                                        200 200 200 200   403 403 403 403
GET    /reports/export                                 200 200 200 200   403 403 403 403
POST   /matching/preview                               200 200 200 200   403 403 403 403
GET    /matching/hints                                 403 403 403 403   200 200 200 200

GET    /requests                                       200 200 200 200   403 403 403 403
GET    /requests/group                                 200 200 200 200   403 403 403 403
POST   /requests                                       201 201 201 201   403 403 403 403
POST   /requests/series                                201 201 201 201   403 403 403 403
GET    /requests/series-preview                        200 200 200 200   403 403 403 403
GET    /requests/patients                              200 200 200 200   403 403 403 403
POST   /requests/transfer                              200 200 403 422   403 403 403 403
GET    /requests/assigned                              403 403 403 403   200 200 200 200
GET    /requests/open                                  403 403 403 403   200 200 200 200
GET    /requests/open/{requestId}                      403 403 403 403   200 200 200 404  open
GET    /requests/open/{requestId}                      403 403 403 403   404 404 404 404  accepted
GET    /requests/{requestId}                           200 200 404 404   404 404 404 404  open
GET    /requests/{requestId}                           200 200 404 404   200 404 404 404  accepted
GET    /requests/{requestId}                           200 200 404 404   200 404 404 404  completed
PATCH  /requests/{requestId}                           200 403 404 404   403 403 403 403  open
GET    /requests/{requestId}/candidates                200 200 404 404   403 403 403 403  open
POST   /requests/{requestId}/ask                       204 403 404 404   403 403 403 403  open
POST   /requests/{requestId}/transfer                  204 204 404 422   403 403 403 403  open
POST   /requests/{requestId}/reopen                    200 403 404 404   403 403 403 403  open
POST   /requests/{requestId}/cancel                    200 403 404 404   403 403 403 403  accepted
POST   /requests/{requestId}/cancel-series             200 403 404 404   403 403 403 403  accepted
POST   /requests/{requestId}/release                   200 403 404 404   403 403 403 403  accepted
POST   /requests/{requestId}/mark-missed               204 403 404 404   204 404 404 404  en_route
POST   /requests/{requestId}/accept                    403 403 403 403   200 200 200 404  open
POST   /requests/{requestId}/accept                    403 403 403 403   200 409 409 404  accepted
POST   /requests/{requestId}/accept-series             403 403 403 403   200 200 200 404  open
POST   /requests/{requestId}/withdraw                  403 403 403 403   204 404 204 404  accepted
POST   /requests/{requestId}/en-route                  403 403 403 403   200 404 404 404  accepted
POST   /requests/{requestId}/position                  403 403 403 403   200 404 404 404  en_route
POST   /requests/{requestId}/check-in                  403 403 403 403   200 404 404 404  en_route
POST   /requests/{requestId}/complete                  403 403 403 403   200 404 404 404  checked_in

POST   /records                                        201 404 404 404   403 403 403 403
GET    /records                                        200 200 200 200   200 200 200 200
GET    /records/counts                                 200 200 200 200   200 200 200 200
GET    /records/{recordId}                             200 404 404 404   200 404 404 404
POST   /records/{recordId}/reply                       403 403 403 403   200 404 404 404
POST   /records/{recordId}/decline                     403 403 403 403   200 404 404 404
POST   /records/{recordId}/attachments                 403 403 403 403   200 404 404 404
GET    /records/{recordId}/attachments/{attachmentId}  404 404 404 404   200 404 404 404
DELETE /records/{recordId}/attachments/{attachmentId}  403 403 403 403   200 404 404 404

GET    /notifications                                  200 200 200 200   200 200 200 200
GET    /notifications/unread-count                     200 200 200 200   200 200 200 200
POST   /notifications/read-all                         204 204 204 204   204 204 204 204
POST   /notifications/{notificationId}/read            204 404 404 404   404 404 404 404
"""


@dataclass(frozen=True)
class Row:
    route: str
    statuses: dict[str, int]
    request_status: str = "open"

    @property
    def label(self):
        return (
            f"{self.route} ({self.request_status})" if "{requestId}" in self.route else self.route
        )


def parse_row(line):
    method, path, *cells = line.split()
    statuses = dict(zip(CALLER_NAMES, map(int, cells), strict=False))
    return Row(f"{method} {path}", statuses, *cells[len(CALLER_NAMES) :])


PRIVATE_ROWS = [parse_row(line) for line in TABLE.splitlines() if line]
PUBLIC_ROWS = [
    Row(route, dict.fromkeys(CALLER_NAMES, status)) for route, status in PUBLIC_STATUSES.items()
]
ROWS = PUBLIC_ROWS + PRIVATE_ROWS
