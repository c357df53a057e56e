"""The status that each route gives each caller. The ids in a path belong to the owner's review."""

CALLERS = ("anonymous", "outsider", "invited", "participant", "owner")
STREAM_ROUTE = "GET /rounds/{round_id}/stream"

# fmt: off
EXPECTED_STATUSES = {
    "GET /health":                                        (200, 200, 200, 200, 200),
    "GET /join/{code}":                                   (200, 200, 200, 200, 200),
    "POST /auth/code":                                    (204, 204, 204, 204, 204),
    # Sent without a body, since a wrong code's 401 would look like a missing token's.
    "POST /auth/verify":                                  (422, 422, 422, 422, 422),
    "POST /auth/sign-out":                                (401, 204, 204, 204, 204),
    "GET /me":                                            (401, 200, 200, 200, 200),
    "PATCH /me":                                          (401, 200, 200, 200, 200),
    "DELETE /me":                                         (401, 204, 204, 204, 204),

    "GET /libraries":                                     (401, 200, 200, 200, 200),
    "POST /libraries":                                    (401, 200, 200, 200, 200),
    "POST /libraries/import":                             (401, 200, 200, 200, 200),
    "GET /libraries/{library_id}":                        (401, 404, 404, 404, 200),
    "PUT /libraries/{library_id}":                        (401, 404, 404, 404, 200),
    "DELETE /libraries/{library_id}":                     (401, 404, 404, 404, 204),

    "GET /invitations":                                   (401, 200, 200, 200, 200),
    "POST /invitations/{invitation_id}/accept":           (401, 404, 200, 404, 404),
    "POST /invitations/{invitation_id}/decline":          (401, 404, 204, 404, 404),

    "GET /reviews":                                       (401, 200, 200, 200, 200),
    "POST /reviews":                                      (401, 404, 404, 404, 200),
    "POST /reviews/join":                                 (401, 200, 200, 200, 200),
    "GET /reviews/{review_id}":                           (401, 404, 404, 200, 200),
    "PATCH /reviews/{review_id}":                         (401, 404, 404, 403, 200),
    "POST /reviews/{review_id}/archive":                  (401, 404, 404, 403, 200),
    "POST /reviews/{review_id}/reset-join-code":          (401, 404, 404, 403, 200),
    "POST /reviews/{review_id}/invites":                  (401, 404, 404, 200, 200),
    "POST /reviews/{review_id}/leave":                    (401, 404, 404, 204, 409),
    "DELETE /reviews/{review_id}/members/{member_id}":    (401, 404, 404, 403, 200),
    "POST /reviews/{review_id}/rounds":                   (401, 404, 404, 403, 200),
    "GET /reviews/{review_id}/risks":                     (401, 404, 404, 200, 200),
    "GET /reviews/{review_id}/risks/{risk_id}/history":   (401, 404, 404, 200, 200),
    "POST /reviews/{review_id}/risks/{risk_id}/retire":   (401, 404, 404, 403, 200),
    "POST /reviews/{review_id}/risks/{risk_id}/restore":  (401, 404, 404, 403, 200),
    "GET /reviews/{review_id}/actions":                   (401, 404, 404, 200, 200),
    "POST /reviews/{review_id}/actions":                  (401, 404, 404, 200, 200),
    "PATCH /actions/{action_id}":                         (401, 404, 404, 403, 200),
    "DELETE /actions/{action_id}":                        (401, 404, 404, 403, 204),

    "POST /rounds/{round_id}/close":                      (401, 404, 404, 403, 200),
    "POST /rounds/{round_id}/reopen":                     (401, 404, 404, 403, 200),
    "POST /rounds/{round_id}/remind":                     (401, 404, 404, 403, 200),
    "GET /rounds/{round_id}/members":                     (401, 404, 404, 200, 200),
    "GET /rounds/{round_id}/risks":                       (401, 404, 404, 200, 200),
    "POST /rounds/{round_id}/risks":                      (401, 404, 404, 200, 200),
    "GET /rounds/{round_id}/responses":                   (401, 404, 404, 200, 200),
    "PUT /rounds/{round_id}/responses":                   (401, 404, 404, 204, 204),
    "DELETE /rounds/{round_id}/responses/{risk_id}":      (401, 404, 404, 204, 204),
    "POST /rounds/{round_id}/submit":                     (401, 404, 404, 200, 200),
    "GET /rounds/{round_id}/results":                     (401, 404, 404, 200, 200),
    "GET /rounds/{round_id}/stream":                      (401, 404, 404, 200, 200),
    "GET /rounds/{round_id}/matrix.png":                  (401, 404, 404, 200, 200),
    "GET /rounds/{round_id}/report.pdf":                  (401, 404, 404, 200, 200),
    "GET /rounds/{round_id}/register.xlsx":               (401, 404, 404, 200, 200),
    "GET /rounds/{round_id}/register.csv":                (401, 404, 404, 200, 200),
    "POST /rounds/{round_id}/email":                      (401, 404, 404, 204, 204),
}
# fmt: on
