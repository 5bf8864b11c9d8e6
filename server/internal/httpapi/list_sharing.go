package httpapi

import (
	"context"

	"punnet/server/internal/httpapi/generated"
)

// CreateInvite implements POST /lists/{listId}/invites.
func (h *ListHandler) CreateInvite(ctx context.Context, request generated.CreateInviteRequestObject) (generated.CreateInviteResponseObject, error) {
	invite, err := h.Lists.CreateInvite(ctx, getUser(ctx), request.ListID)
	if err != nil {
		return nil, err
	}
	return generated.CreateInvite201JSONResponse{Code: invite.Code, ListID: invite.ListID, ExpiresAt: invite.ExpiresAt}, nil
}

// JoinList implements POST /invites/{code}/join.
func (h *ListHandler) JoinList(ctx context.Context, request generated.JoinListRequestObject) (generated.JoinListResponseObject, error) {
	result, err := h.Lists.JoinList(ctx, getUser(ctx), request.Code)
	if err != nil {
		return nil, err
	}
	return generated.JoinList200JSONResponse(toAPIList(result, getLocale(ctx))), nil
}

// LeaveList implements POST /lists/{listId}/leave.
func (h *ListHandler) LeaveList(ctx context.Context, request generated.LeaveListRequestObject) (generated.LeaveListResponseObject, error) {
	if err := h.Lists.LeaveList(ctx, getUser(ctx), request.ListID); err != nil {
		return nil, err
	}
	return generated.LeaveList204Response{}, nil
}

// RemoveListMember implements DELETE /lists/{listId}/members/{userId}.
func (h *ListHandler) RemoveListMember(ctx context.Context, request generated.RemoveListMemberRequestObject) (generated.RemoveListMemberResponseObject, error) {
	if err := h.Lists.RemoveMember(ctx, getUser(ctx), request.ListID, request.UserID); err != nil {
		return nil, err
	}
	return generated.RemoveListMember204Response{}, nil
}
