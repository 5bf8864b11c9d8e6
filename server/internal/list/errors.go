package list

import (
	"punnet/server/internal/apperror"
	"punnet/server/internal/quantity"
)

// Errors about lists.
var (
	ErrListNotFound = apperror.New(apperror.NotFound, "list_not_found",
		"This list is no longer available.", "Cette liste n’est plus disponible.")
	ErrInvalidListName = apperror.New(apperror.Invalid, "invalid_list_name",
		"A list name needs 1 to %d characters.", "Le nom d’une liste doit compter de 1 à %d caractères.",
	).WithValues(MaxListNameLength)
	ErrOwnerOnly = apperror.New(apperror.Forbidden, "owner_only",
		"Only the list’s owner can do this.", "Seule la personne qui a créé la liste peut le faire.")
	ErrIDInUse = apperror.New(apperror.Conflict, "id_in_use",
		"This id is already in use.", "Cet identifiant est déjà utilisé.")
	ErrInvalidCursor = apperror.New(apperror.Invalid, "invalid_cursor",
		"The cursor is not valid.", "Le curseur n’est pas valide.")
)

// Errors about items and purchases.
var (
	ErrItemNotFound = apperror.New(apperror.NotFound, "item_not_found",
		"This item is no longer on the list.", "Cet article n’est plus sur la liste.")
	ErrInvalidItemName = apperror.New(apperror.Invalid, "invalid_item_name",
		"An item name needs 1 to %d characters.", "Le nom d’un article doit compter de 1 à %d caractères.",
	).WithValues(MaxItemNameLength)
	ErrInvalidQuantity = apperror.New(apperror.Invalid, "invalid_quantity",
		"The quantity must be above 0 and at most %d.", "La quantité doit être supérieure à 0 et ne pas dépasser %d.",
	).WithValues(quantity.MaxQuantity)
	ErrUnknownUnit = apperror.New(apperror.Invalid, "unknown_unit",
		"We don’t know this unit.", "Nous ne connaissons pas cette unité.")
	ErrUnknownFood = apperror.New(apperror.Unprocessable, "unknown_food",
		"We don’t know this food.", "Nous ne connaissons pas cet aliment.")
	ErrTooManyItems = apperror.New(apperror.Conflict, "list_items_full",
		"A list holds up to %d items. Clear purchased ones to make room.",
		"Une liste peut contenir jusqu’à %d articles. Retirez les articles achetés pour faire de la place.",
	).WithValues(MaxItemCount)
	ErrNotMergeable = apperror.New(apperror.Conflict, "items_not_mergeable",
		"Only the same food, still to buy and in units that add up, can be merged.",
		"Seuls les articles identiques, encore à acheter et dont les unités s’additionnent, peuvent être fusionnés.")
	ErrPurchaseNotFound = apperror.New(apperror.NotFound, "purchase_not_found",
		"This purchase is not among yours.", "Cet achat ne fait pas partie des vôtres.")
)

// Errors about swaps.
var (
	ErrSwapNotFound = apperror.New(apperror.NotFound, "swap_not_found",
		"We couldn’t find this swap.", "Cet échange est introuvable.")
	ErrItemPurchased = apperror.New(apperror.Conflict, "item_purchased",
		"This item is already bought, so it can’t be swapped.", "Cet article est déjà acheté et ne peut plus être échangé.")
	ErrSwapNotAvailable = apperror.New(apperror.Unprocessable, "swap_not_available",
		"This swap isn’t available for this item.", "Cet échange n’est pas disponible pour cet article.")
	ErrSwapSavesTooLittle = apperror.New(apperror.Unprocessable, "swap_saves_too_little",
		"A swap needs to save at least 20%. You can still add this product to your list.",
		"Un échange doit économiser au moins 20\u202f%. Vous pouvez tout de même ajouter ce produit à votre liste.")
	ErrSwapNotUndoable = apperror.New(apperror.Conflict, "swap_not_undoable",
		"The item has changed since this swap, so it can’t be undone.",
		"L’article a changé depuis cet échange, qui ne peut plus être annulé.")
)

// Errors about sharing.
var (
	ErrInviteNotFound = apperror.New(apperror.NotFound, "invite_not_found",
		"We don’t recognise this code. Check it and try again.", "Ce code est inconnu. Vérifiez-le et réessayez.")
	ErrInviteExpired = apperror.New(apperror.Gone, "invite_expired", "Invite expired", "Invitation expirée")
	ErrInviteUsed    = apperror.New(apperror.Gone, "invite_used",
		"This invite has already been used. Ask for a new one.", "Cette invitation a déjà servi. Demandez-en une nouvelle.")
	ErrAlreadyMember = apperror.New(apperror.Conflict, "already_member",
		"You’re already a member of this list.", "Vous êtes déjà membre de cette liste.")
	ErrTooManyMembers = apperror.New(apperror.Conflict, "list_members_full",
		"This list is full: it has %d members.", "Cette liste est complète\u00a0: elle compte %d membres.",
	).WithValues(MaxMemberCount)
	ErrTooManyInviteAttempts = apperror.New(apperror.RateLimited, "too_many_invite_attempts",
		"%d codes didn’t work in the last hour. Try again later.",
		"%d codes ont échoué depuis une heure. Réessayez plus tard.",
	).WithValues(maxFailedJoinCount)
	ErrOwnerCannotLeave = apperror.New(apperror.Forbidden, "owner_cannot_leave",
		"You own this list, so you can delete it but not leave it.",
		"Vous avez créé cette liste\u00a0: vous pouvez la supprimer, mais pas la quitter.")
)
