package httpapi

import (
	"context"

	"punnet/server/internal/account"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/userdata"
)

// AccountHandler serves /me.
type AccountHandler struct {
	Accounts *account.Service
	UserData *userdata.Service
	Features []string
}

// GetCurrentUser implements GET /me.
func (h *AccountHandler) GetCurrentUser(ctx context.Context, _ generated.GetCurrentUserRequestObject) (generated.GetCurrentUserResponseObject, error) {
	return generated.GetCurrentUser200JSONResponse(toAPIUser(getUser(ctx), h.Features)), nil
}

// UpdateCurrentUser implements PATCH /me.
func (h *AccountHandler) UpdateCurrentUser(ctx context.Context, request generated.UpdateCurrentUserRequestObject) (generated.UpdateCurrentUserResponseObject, error) {
	body := request.Body
	update := account.Update{
		DisplayName: body.DisplayName,
		Region:      body.Region,
		Language:    (*string)(body.Language),
		TimeZone:    body.TimeZone,
		Units:       (*string)(body.Units),
	}
	if body.Exclusions != nil {
		update.Exclusions = convertStrings[string](*body.Exclusions)
	}
	user, err := h.Accounts.UpdateUser(ctx, getUser(ctx), update)
	if err != nil {
		return nil, err
	}
	return generated.UpdateCurrentUser200JSONResponse(toAPIUser(user, h.Features)), nil
}

// DeleteCurrentUser implements DELETE /me.
func (h *AccountHandler) DeleteCurrentUser(ctx context.Context, _ generated.DeleteCurrentUserRequestObject) (generated.DeleteCurrentUserResponseObject, error) {
	if err := h.UserData.DeleteUser(ctx, getUser(ctx).ID); err != nil {
		return nil, err
	}
	return generated.DeleteCurrentUser204Response{}, nil
}

// ExportUserData implements GET /me/export.
func (h *AccountHandler) ExportUserData(ctx context.Context, _ generated.ExportUserDataRequestObject) (generated.ExportUserDataResponseObject, error) {
	user := getUser(ctx)
	sections, err := h.UserData.ExportSections(ctx, user)
	if err != nil {
		return nil, err
	}
	sections["account"] = toAPIUser(user, h.Features)
	return generated.ExportUserData200JSONResponse(sections), nil
}

func toAPIUser(user account.User, features []string) generated.User {
	return generated.User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Region:      user.Region,
		Language:    generated.Language(user.Language),
		Locale:      string(user.Language) + "-" + user.Region,
		TimeZone:    user.TimeZone,
		Units:       generated.UnitSystem(user.Units),
		Exclusions:  convertStrings[generated.Exclusion](user.Exclusions),
		Features:    convertStrings[string](features),
		CreatedAt:   user.CreatedAt,
	}
}
