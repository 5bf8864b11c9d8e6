# Generated from resources/*.yaml by `npm run generate`. Edit those files.
openapi: 3.0.3
info:
  title: Punnet API
  version: 1.0.0
  description: Timestamps are UTC, an absent figure is null and an empty
    collection is []. Every response carries X-Request-Id and X-Server-Time. A
    JSON body is limited to 1 MB; an operation with x-max-body-bytes states its
    own limit.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Reports that the process serves requests.
      security: []
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Error"
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that PostgreSQL is reachable.
      security: []
      responses:
        "200":
          description: The instance can take traffic.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Error"
  /me:
    get:
      operationId: getCurrentUser
      responses:
        "200":
          description: The signed-in user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateCurrentUser
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserUpdate"
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteCurrentUser
      summary: Deletes the account with everything it owns, and ends its sessions.
      responses:
        "204":
          description: The account was deleted.
        default:
          $ref: "#/components/responses/Error"
  /me/export:
    get:
      operationId: exportUserData
      summary: Returns everything that is stored about the user, with one property per
        feature.
      responses:
        "200":
          description: The user's data.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: true
        default:
          $ref: "#/components/responses/Error"
  /auth/email:
    post:
      operationId: sendSignInCode
      summary: E-mails a 6-digit code. The reply is the same whether or not an account
        exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInCodeRequest"
      responses:
        "204":
          description: The code was sent.
        default:
          $ref: "#/components/responses/Error"
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a session, and creates the account on first use.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInCodeVerification"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/session:
    delete:
      operationId: revokeSession
      summary: Signs out by revoking the bearer token's session.
      responses:
        "204":
          description: The session was revoked.
        default:
          $ref: "#/components/responses/Error"
  /foods:
    get:
      operationId: searchFoods
      tags:
        - foods
      summary: Catalog foods for the food picker, best match first.
      parameters:
        - name: q
          in: query
          required: true
          schema:
            type: string
            maxLength: 100
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 50
            default: 20
      responses:
        "200":
          description: The foods.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Foods"
        default:
          $ref: "#/components/responses/Error"
  /item-suggestions:
    get:
      operationId: getItemSuggestions
      tags:
        - foods
      summary: Every name to suggest while typing, for the app to cache and filter
        offline.
      parameters:
        - $ref: "#/components/parameters/IfNoneMatch"
      responses:
        "200":
          description: The user's earlier items, most frequent first, then the catalog.
          headers:
            ETag:
              required: true
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemSuggestions"
        "304":
          description: The suggestions have not changed.
        default:
          $ref: "#/components/responses/Error"
  /guides:
    get:
      operationId: listGuides
      summary: Lists the saved guides, newest first. A user has at most one per
        catalog food and region.
      responses:
        "200":
          description: The saved guides.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GuideList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createGuide
      summary: Composes and saves a guide. A repeated subject in the same region
        updates the saved one.
      description: A query that matches nothing gives 404 unknown_guide_query and
        saves nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GuideRequest"
      responses:
        "200":
          description: The guide.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Guide"
        default:
          $ref: "#/components/responses/Error"
  /guides/{guideId}:
    parameters:
      - $ref: "#/components/parameters/GuideId"
    get:
      operationId: getGuide
      responses:
        "200":
          description: The guide, in the user's language.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Guide"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteGuide
      responses:
        "204":
          description: The user no longer has this guide.
        default:
          $ref: "#/components/responses/Error"
  /guides/{guideId}/regenerate:
    parameters:
      - $ref: "#/components/parameters/GuideId"
    post:
      operationId: regenerateGuide
      summary: Composes the guide again for the user's current region, keeping its id.
      responses:
        "200":
          description: The guide.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Guide"
        default:
          $ref: "#/components/responses/Error"
  /guide-suggestions:
    get:
      operationId: listGuideSuggestions
      summary: With q, the subjects nearest to it. Without, subjects from the user's
        lists, then every topic.
      parameters:
        - name: q
          in: query
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: The suggestions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GuideSuggestionList"
        default:
          $ref: "#/components/responses/Error"
  /auth/providers:
    get:
      operationId: listIdentityProviders
      summary: Lists the identity providers that this server has configured.
      security: []
      responses:
        "200":
          description: The configured providers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IdentityProviderList"
        default:
          $ref: "#/components/responses/Error"
  /auth/nonce:
    post:
      operationId: createSignInNonce
      summary: Issues a single-use nonce, valid for 10 minutes, for the provider to
        put in its token.
      security: []
      responses:
        "200":
          description: The nonce.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInNonce"
        default:
          $ref: "#/components/responses/Error"
  /auth/apple:
    post:
      operationId: signInWithApple
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProviderCredential"
      responses:
        "200":
          description: A session, or the e-mail confirmation that must come first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProviderSignIn"
        default:
          $ref: "#/components/responses/Error"
  /auth/google:
    post:
      operationId: signInWithGoogle
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProviderCredential"
      responses:
        "200":
          description: A session, or the e-mail confirmation that must come first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProviderSignIn"
        default:
          $ref: "#/components/responses/Error"
  /auth/confirm:
    post:
      operationId: confirmProviderSignIn
      summary: Links an identity whose provider does not vouch for its e-mail address,
        with a code sent to that address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProviderConfirmation"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /instacart/match:
    post:
      operationId: matchInstacartProducts
      summary: Matches each unpurchased item to a product sold in the user's country.
        US and CA only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - listId
              properties:
                listId:
                  type: string
                  format: uuid
      responses:
        "200":
          description: One match per unpurchased item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InstacartMatches"
        default:
          $ref: "#/components/responses/Error"
  /instacart/offers:
    get:
      operationId: listInstacartOffers
      summary: Other products for one item, from its food or, with q, from a name
        search.
      parameters:
        - name: listId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - name: itemId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - name: q
          in: query
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 100
      responses:
        "200":
          description: The products, best first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InstacartOffers"
        default:
          $ref: "#/components/responses/Error"
  /instacart/link:
    post:
      operationId: createInstacartLink
      summary: Sends the lines to Instacart and returns its shopping page. Unchanged
        lines get the cached link.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InstacartLinkRequest"
      responses:
        "200":
          description: The link, to be opened unchanged.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InstacartLink"
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/items:
    parameters:
      - $ref: "#/components/parameters/ListId"
    post:
      operationId: addListItem
      tags:
        - list-items
      summary: Parses, estimates and adds an item. A replay of the same id returns the
        item as it is now.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AddListItemRequest"
      responses:
        "201":
          description: The item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListItem"
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/items/{itemId}:
    parameters:
      - $ref: "#/components/parameters/ListId"
      - $ref: "#/components/parameters/ItemId"
    patch:
      operationId: updateListItem
      tags:
        - list-items
      summary: Edits, checks or unchecks an item.
      description: >
        The last write wins for each of three fields: name with food and
        product, quantity with

        unit, and purchased. Equal times are decided by value, so a client gives
        its own writes

        increasing times. A write that loses still succeeds. A deleted item
        stays deleted.


        A member's check-off or uncheck succeeds on a deleted list too. If the
        caller can no longer

        reach the item, a check-off with `seen` writes a purchase of theirs
        outside any list. Both

        return the item as deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateListItemRequest"
      responses:
        "200":
          description: The item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListItem"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteListItem
      tags:
        - list-items
      summary: Leaves a tombstone and keeps the item's purchase. An unknown or deleted
        item succeeds.
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DeleteListItemRequest"
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/items/{itemId}/merge:
    parameters:
      - $ref: "#/components/parameters/ListId"
      - $ref: "#/components/parameters/ItemId"
    post:
      operationId: mergeListItem
      tags:
        - list-items
      summary: Adds the amount of sourceItemId to this item and deletes the source.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MergeListItemRequest"
      responses:
        "200":
          description: The merged item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListItem"
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/items/{itemId}/buy-again:
    parameters:
      - $ref: "#/components/parameters/ListId"
      - $ref: "#/components/parameters/ItemId"
    post:
      operationId: buyListItemAgain
      tags:
        - list-items
      summary: Adds an unpurchased copy without swaps. The original and its purchase
        stay.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BuyAgainRequest"
      responses:
        "201":
          description: The new item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListItem"
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/clear-purchased:
    parameters:
      - $ref: "#/components/parameters/ListId"
    post:
      operationId: clearPurchasedItems
      tags:
        - list-items
      summary: Deletes those of itemIds that are still purchased, and keeps their
        purchases.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ItemIdsRequest"
      responses:
        "204":
          description: Cleared.
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/restore-items:
    parameters:
      - $ref: "#/components/parameters/ListId"
    post:
      operationId: restoreListItems
      tags:
        - list-items
      summary: Undoes a delete or a clear, except for items deleted again after
        changedAt.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ItemIdsRequest"
      responses:
        "204":
          description: Restored.
        default:
          $ref: "#/components/responses/Error"
  /lists:
    get:
      operationId: getLists
      tags:
        - lists
      summary: The user's own and shared lists, most recently changed first.
      parameters:
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 200
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 100
      responses:
        "200":
          description: One page of summaries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListSummaryPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createList
      tags:
        - lists
      summary: Creates a list. A replay of the same id returns the list as it is now.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateListRequest"
      responses:
        "201":
          description: The list.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShoppingList"
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}:
    parameters:
      - $ref: "#/components/parameters/ListId"
    get:
      operationId: getList
      tags:
        - lists
      summary: A list with its items. A list that the user is not a member of is 404
        `list_not_found`.
      description: >
        `GET /lists/{listId}/live` upgrades to a WebSocket that announces
        changes to the list.

        It takes the `Authorization` header or, from a browser, the two
        subprotocols `punnet.v1`

        and `bearer.<token>`. The server sends `{"type":"changed"}` on
        connection and after each

        change. It closes with 4401 when the session ends and with 4404 when
        access is lost.
      parameters:
        - $ref: "#/components/parameters/IfNoneMatch"
      responses:
        "200":
          description: The list.
          headers:
            ETag:
              required: true
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShoppingList"
        "304":
          description: The list has not changed.
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateList
      tags:
        - lists
      summary: Renames a list or reorders its aisles. The last write per field wins.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateListRequest"
      responses:
        "200":
          description: The list.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShoppingList"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteList
      tags:
        - lists
      summary: Deletes a list and keeps its purchases. Owner only; a replay succeeds.
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/analyse:
    parameters:
      - $ref: "#/components/parameters/ListId"
    post:
      operationId: analyseList
      tags:
        - lists
      summary: Produces the list's report from its items.
      responses:
        "200":
          description: The list with a current report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShoppingList"
        default:
          $ref: "#/components/responses/Error"
  /products:
    get:
      operationId: findProducts
      tags:
        - products
      summary: Look up a product by barcode, or search products by name
      description: Takes exactly one of `barcode` and `q`. A barcode returns a Product
        or 404; a query returns a ProductPage. Neither adds to the scan history.
      parameters:
        - name: barcode
          in: query
          schema:
            type: string
            minLength: 1
            maxLength: 64
        - name: symbology
          in: query
          schema:
            $ref: "#/components/schemas/BarcodeSymbology"
        - name: q
          in: query
          schema:
            type: string
            minLength: 1
            maxLength: 100
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 100
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 50
            default: 20
      responses:
        "200":
          description: The product, or one page of search results
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductQueryResult"
        default:
          $ref: "#/components/responses/Error"
  /products/{productId}:
    get:
      operationId: getProduct
      tags:
        - products
      summary: Get a product with its alternatives
      parameters:
        - name: productId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The product
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
  /products/{productId}/food:
    put:
      operationId: setProductFood
      tags:
        - products
      summary: Choose the catalog food that a product is estimated as, for this user
        only
      parameters:
        - name: productId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - foodId
              properties:
                foodId:
                  type: string
                  minLength: 1
                  maxLength: 80
      responses:
        "200":
          description: The product with its new estimate
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
  /progress:
    get:
      operationId: getProgress
      tags:
        - progress
      summary: Summarise the purchases of a scope and period
      parameters:
        - $ref: "#/components/parameters/ProgressScopeParameter"
        - $ref: "#/components/parameters/ProgressDaysParameter"
      responses:
        "200":
          description: The summary
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Progress"
        default:
          $ref: "#/components/responses/Error"
  /progress/swaps:
    get:
      operationId: listPurchasedSwaps
      tags:
        - progress
      summary: List the swaps that were bought, newest purchase first
      description: "`limit` counts purchases, so the swaps of one purchase stay on one
        page."
      parameters:
        - $ref: "#/components/parameters/ProgressScopeParameter"
        - $ref: "#/components/parameters/ProgressDaysParameter"
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 100
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 50
      responses:
        "200":
          description: One page of swaps
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProgressSwapPage"
        default:
          $ref: "#/components/responses/Error"
  /progress/purchases:
    get:
      operationId: listPurchases
      tags:
        - progress
      summary: List purchases, newest first
      parameters:
        - $ref: "#/components/parameters/ProgressScopeParameter"
        - $ref: "#/components/parameters/ProgressDaysParameter"
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 100
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 50
      responses:
        "200":
          description: One page of purchases
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PurchasePage"
        default:
          $ref: "#/components/responses/Error"
  /progress/purchases/{purchaseId}:
    delete:
      operationId: deletePurchase
      tags:
        - progress
      summary: Remove one of the user's own purchases, with its saving
      description: An item that is still checked for the purchase is unchecked.
      parameters:
        - name: purchaseId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The purchase is gone
        default:
          $ref: "#/components/responses/Error"
  /progress/export:
    get:
      operationId: exportPurchases
      tags:
        - progress
      summary: Export purchases as CSV, in the user's language and time zone
      parameters:
        - $ref: "#/components/parameters/ProgressScopeParameter"
        - $ref: "#/components/parameters/ProgressDaysParameter"
      responses:
        "200":
          description: UTF-8 CSV with a header row
          content:
            text/csv:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /recipes/import:
    post:
      operationId: importRecipe
      tags:
        - recipes
      summary: Imports a recipe from a URL, from text or from a photo.
      description: >
        A URL or a text is imported at once: the status is `done`, or the
        response is an error and nothing is saved

        (`page_unavailable`, `page_too_large`, `no_recipe_on_page`,
        `no_recipe_in_text`, `invalid_recipe_url`).

        A photo is the raw request body, at most 10 MB and 50 megapixels, and is
        read in the background:

        poll getRecipeImport while the status is `queued` or `reading`.
      x-max-body-bytes: 10485760
      parameters:
        - name: id
          in: query
          description: >
            The id of the import and of the recipe that it creates. Repeating it
            returns the first result.

            A text sent with the id of a failed photo import replaces that
            import and keeps its photo.
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ImportRecipeRequest"
          image/jpeg:
            schema:
              type: string
              format: binary
      responses:
        "200":
          description: The import.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecipeImport"
        default:
          $ref: "#/components/responses/Error"
  /recipe-imports:
    get:
      operationId: getRecipeImports
      tags:
        - recipes
      summary: The 60 newest photo imports that are in progress or have failed. A
        failed one is kept for 7 days.
      responses:
        "200":
          description: The imports, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecipeImports"
        default:
          $ref: "#/components/responses/Error"
  /recipe-imports/{importId}:
    parameters:
      - name: importId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getRecipeImport
      tags:
        - recipes
      responses:
        "200":
          description: The import.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecipeImport"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteRecipeImport
      tags:
        - recipes
      summary: Cancels or dismisses an import that is not done, and deletes its photo.
      responses:
        "204":
          description: Deleted, or already absent.
        default:
          $ref: "#/components/responses/Error"
  /recipe-images/{imageId}:
    get:
      operationId: getRecipeImage
      tags:
        - recipes
      summary: A stored image, for its owner only. Its content never changes.
      parameters:
        - name: imageId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: A JPEG, PNG or WebP image.
          content:
            image/*:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /recipes:
    get:
      operationId: getRecipes
      tags:
        - recipes
      summary: The saved recipes, newest first.
      parameters:
        - name: q
          in: query
          description: Words of the title or the ingredients.
          schema:
            type: string
            maxLength: 100
        - name: cursor
          in: query
          schema:
            type: string
            pattern: ^[0-9]{1,18}$
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 50
            default: 20
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecipeSummaryPage"
        default:
          $ref: "#/components/responses/Error"
  /recipes/{recipeId}:
    parameters:
      - $ref: "#/components/parameters/RecipeId"
    get:
      operationId: getRecipe
      tags:
        - recipes
      responses:
        "200":
          description: The recipe, with all that Cook Mode needs.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Recipe"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateRecipe
      tags:
        - recipes
      summary: Edits the recipe or chooses a variant. Any field but chosenLevel also
        clears needsReview.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateRecipeRequest"
      responses:
        "200":
          description: The recipe.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Recipe"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteRecipe
      tags:
        - recipes
      summary: Deletes the recipe and its stored image.
      responses:
        "204":
          description: Deleted, or already absent.
        default:
          $ref: "#/components/responses/Error"
  /recipes/{recipeId}/add-to-list:
    parameters:
      - $ref: "#/components/parameters/RecipeId"
    post:
      operationId: addRecipeToList
      tags:
        - recipes
      summary: Adds a variant's ingredients to a list, merges amounts and records the
        swaps.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AddRecipeToListRequest"
      responses:
        "200":
          description: What was added. Both counts are 0 when mutationId was already
            applied.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AddRecipeToListResult"
        default:
          $ref: "#/components/responses/Error"
  /scans:
    get:
      operationId: listScans
      tags:
        - scans
      summary: List the user's scan history, newest first
      parameters:
        - name: q
          in: query
          schema:
            type: string
            maxLength: 100
        - name: grade
          in: query
          schema:
            type: array
            maxItems: 6
            items:
              $ref: "#/components/schemas/Grade"
        - name: source
          in: query
          schema:
            $ref: "#/components/schemas/ScanSource"
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 100
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
      responses:
        "200":
          description: One page of the history
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScanPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createScan
      tags:
        - scans
      summary: Look up a product and add it to the history
      description: Takes exactly one of `barcode` and `productId`. An unknown product
        gives 404 and stores nothing. Replaying an `id` stores nothing more, and
        a deleted scan is restored by sending it again.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScanInput"
      responses:
        "201":
          description: The scan and its product
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScanResult"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: clearScans
      tags:
        - scans
      summary: Delete the user's whole history
      responses:
        "204":
          description: The history is empty
        default:
          $ref: "#/components/responses/Error"
  /scans/summary:
    get:
      operationId: getScanSummary
      tags:
        - scans
      summary: Count the distinct products in the history by grade
      responses:
        "200":
          description: The summary
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScanSummary"
        default:
          $ref: "#/components/responses/Error"
  /scans/{scanId}:
    delete:
      operationId: deleteScan
      tags:
        - scans
      summary: Delete one scan; deleting an absent scan succeeds
      parameters:
        - name: scanId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The scan is gone
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/invites:
    parameters:
      - $ref: "#/components/parameters/ListId"
    post:
      operationId: createInvite
      tags:
        - sharing
      summary: Creates a single-use code that is valid for 7 days. Any member may
        invite.
      responses:
        "201":
          description: The invite.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invite"
        default:
          $ref: "#/components/responses/Error"
  /invites/{code}/join:
    parameters:
      - name: code
        in: path
        required: true
        description: Case, spaces and hyphens are ignored.
        schema:
          type: string
          maxLength: 40
    post:
      operationId: joinList
      tags:
        - sharing
      summary: Redeems an invite.
      description: Fails with `invite_not_found`, `invite_expired`, `invite_used`,
        `already_member`, `list_members_full` or `too_many_invite_attempts`.
      responses:
        "200":
          description: The joined list.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShoppingList"
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/leave:
    parameters:
      - $ref: "#/components/parameters/ListId"
    post:
      operationId: leaveList
      tags:
        - sharing
      summary: Ends the user's membership. Partners only.
      responses:
        "204":
          description: Left.
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/members/{userId}:
    parameters:
      - $ref: "#/components/parameters/ListId"
      - name: userId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    delete:
      operationId: removeListMember
      tags:
        - sharing
      summary: Removes a partner. Owner only; a replay succeeds.
      responses:
        "204":
          description: Removed.
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/swap-options:
    parameters:
      - $ref: "#/components/parameters/ListId"
    get:
      operationId: getSwapOptions
      tags:
        - swaps
      summary: Swaps for the unpurchased items, without any member's exclusions or the
        user's hidden swaps.
      responses:
        "200":
          description: The options.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SwapOptions"
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/swaps:
    parameters:
      - $ref: "#/components/parameters/ListId"
    post:
      operationId: createSwap
      tags:
        - swaps
      summary: Replaces an unpurchased item with a food among its options, or with a
        product that saves at least 20%.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateSwapRequest"
      responses:
        "201":
          description: The swap. A replay of the same id returns it again.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Swap"
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/swaps/{swapId}:
    parameters:
      - $ref: "#/components/parameters/ListId"
      - name: swapId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    delete:
      operationId: undoSwap
      tags:
        - swaps
      summary: Puts back what the item was before its last swap. A replay succeeds.
      responses:
        "204":
          description: Undone.
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/swap-plans:
    parameters:
      - $ref: "#/components/parameters/ListId"
    post:
      operationId: applySwapPlan
      tags:
        - swaps
      summary: Applies all of the swaps or none.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ApplySwapPlanRequest"
      responses:
        "201":
          description: The plan. A replay of the same id returns it again.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SwapPlan"
        default:
          $ref: "#/components/responses/Error"
  /lists/{listId}/swap-plans/{planId}:
    parameters:
      - $ref: "#/components/parameters/ListId"
      - name: planId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    delete:
      operationId: undoSwapPlan
      tags:
        - swaps
      summary: Undoes all of a plan's swaps or none. A replay succeeds.
      responses:
        "204":
          description: Undone.
        default:
          $ref: "#/components/responses/Error"
  /me/hidden-swaps:
    get:
      operationId: getHiddenSwaps
      tags:
        - swaps
      summary: The suggestions that the user marked "Not for us", newest first.
      responses:
        "200":
          description: The hidden swaps.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HiddenSwaps"
        default:
          $ref: "#/components/responses/Error"
  /me/hidden-swaps/{fromFoodId}/{toFoodId}:
    parameters:
      - name: fromFoodId
        in: path
        required: true
        schema:
          type: string
          pattern: ^[a-z0-9-]{1,100}$
      - name: toFoodId
        in: path
        required: true
        schema:
          type: string
          pattern: ^[a-z0-9-]{1,100}$
    put:
      operationId: hideSwap
      tags:
        - swaps
      summary: Stops suggesting this swap to the user.
      responses:
        "204":
          description: Hidden.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: restoreHiddenSwap
      tags:
        - swaps
      summary: Suggests this swap again.
      responses:
        "204":
          description: Restored.
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A stable snake_case identifier.
        message:
          type: string
          description: In the user's language.
    Grade:
      type: string
      description: "From kg CO2e per kg: A < 1, B < 2.5, C < 5, D < 10, E < 20, F from 20."
      enum:
        - A
        - B
        - C
        - D
        - E
        - F
    NullableGrade:
      nullable: true
      allOf:
        - $ref: "#/components/schemas/Grade"
    ImpactCategory:
      type: string
      enum:
        - ingredients
        - packaging
        - sourcing
        - manufacturing
    Impact:
      type: object
      required:
        - category
        - share
        - note
      properties:
        category:
          $ref: "#/components/schemas/ImpactCategory"
        share:
          type: number
          format: double
          minimum: 0
          maximum: 1
        note:
          type: string
    Exclusion:
      type: string
      enum:
        - meat
        - fish
        - dairy
        - egg
        - gluten
        - soy
        - tree_nuts
        - peanuts
        - sesame
    Language:
      type: string
      enum:
        - en
        - fr
    UnitSystem:
      type: string
      enum:
        - metric
        - imperial
    User:
      type: object
      required:
        - id
        - email
        - displayName
        - region
        - language
        - locale
        - timeZone
        - units
        - exclusions
        - features
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
          description: Empty until the user chooses one.
        region:
          type: string
          description: ISO 3166-1 alpha-2.
        language:
          $ref: "#/components/schemas/Language"
        locale:
          type: string
          description: The language and region as a BCP 47 tag.
        timeZone:
          type: string
          description: IANA name.
        units:
          $ref: "#/components/schemas/UnitSystem"
        exclusions:
          type: array
          items:
            $ref: "#/components/schemas/Exclusion"
        features:
          type: array
          description: "Optional features that this server has configured: instacart,
            recipe_photos, handwriting."
          items:
            type: string
        createdAt:
          type: string
          format: date-time
    UserUpdate:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
        region:
          type: string
          maxLength: 8
        language:
          $ref: "#/components/schemas/Language"
        timeZone:
          type: string
          maxLength: 64
        units:
          $ref: "#/components/schemas/UnitSystem"
        exclusions:
          type: array
          maxItems: 32
          items:
            $ref: "#/components/schemas/Exclusion"
    SignInCodeRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
    SignInCodeVerification:
      type: object
      required:
        - email
        - code
      properties:
        email:
          type: string
          maxLength: 254
        code:
          type: string
          maxLength: 32
        device:
          $ref: "#/components/schemas/DeviceSettings"
    DeviceSettings:
      type: object
      description: Initial settings of a new account. A value that the server does not
        know is ignored.
      properties:
        region:
          type: string
          maxLength: 8
        language:
          $ref: "#/components/schemas/Language"
        timeZone:
          type: string
          maxLength: 64
        units:
          $ref: "#/components/schemas/UnitSystem"
    Session:
      type: object
      required:
        - token
        - user
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
    Aisle:
      type: string
      enum:
        - produce
        - bakery
        - meat_fish
        - dairy_eggs
        - deli
        - pantry
        - baking
        - spices_sauces
        - breakfast
        - snacks
        - drinks
        - frozen
        - household
        - personal_care
        - baby
        - pets
        - other
    Food:
      type: object
      required:
        - id
        - name
        - group
        - aisle
        - illustration
        - grade
        - co2Kg
      properties:
        id:
          type: string
        name:
          type: string
        group:
          type: string
        aisle:
          $ref: "#/components/schemas/Aisle"
        illustration:
          type: string
        grade:
          $ref: "#/components/schemas/NullableGrade"
        co2Kg:
          type: number
          format: double
          nullable: true
          description: Per kg purchased.
    Foods:
      type: object
      required:
        - foods
      properties:
        foods:
          type: array
          items:
            $ref: "#/components/schemas/Food"
    ItemSuggestion:
      type: object
      required:
        - name
        - foodId
        - aisle
        - illustration
        - grade
        - isEarlierItem
      properties:
        name:
          type: string
        foodId:
          type: string
          nullable: true
        aisle:
          $ref: "#/components/schemas/Aisle"
        illustration:
          type: string
        grade:
          $ref: "#/components/schemas/NullableGrade"
        isEarlierItem:
          type: boolean
    ItemSuggestions:
      type: object
      required:
        - suggestions
      properties:
        suggestions:
          type: array
          items:
            $ref: "#/components/schemas/ItemSuggestion"
    GuideRequest:
      type: object
      required:
        - query
      properties:
        query:
          type: string
          minLength: 1
          maxLength: 200
        foodId:
          type: string
          maxLength: 80
          description: The catalog food of a list item, product or suggestion; it replaces
            matching the query.
    GuideList:
      type: object
      required:
        - guides
      properties:
        guides:
          type: array
          items:
            $ref: "#/components/schemas/GuideSummary"
    GuideSummary:
      type: object
      required:
        - id
        - query
        - foodId
        - title
        - illustration
        - region
        - typicalCo2Kg
        - ecoScore
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        query:
          type: string
        foodId:
          type: string
        title:
          type: string
        illustration:
          type: string
        region:
          type: string
        typicalCo2Kg:
          type: number
          format: double
          nullable: true
          description: kg CO2e per kg; null for a household good.
        ecoScore:
          $ref: "#/components/schemas/NullableGrade"
        createdAt:
          type: string
          format: date-time
          description: When it was last generated.
    Guide:
      allOf:
        - $ref: "#/components/schemas/GuideSummary"
        - type: object
          required:
            - userId
            - foodName
            - proxyName
            - summary
            - drivers
            - serving
            - impacts
            - widerImpacts
            - comparison
            - actions
            - actionDetails
            - certifications
            - certificationDetails
            - seasonMonths
            - concernBrands
            - goodBrands
          properties:
            userId:
              type: string
              format: uuid
            foodName:
              type: string
              description: The food that the figures describe.
            proxyName:
              type: string
              nullable: true
              description: The AGRIBALYSE row, where it describes a similar food.
            summary:
              type: string
            drivers:
              type: string
              nullable: true
            serving:
              nullable: true
              allOf:
                - $ref: "#/components/schemas/GuideServing"
            impacts:
              type: array
              items:
                $ref: "#/components/schemas/Impact"
            widerImpacts:
              type: array
              items:
                $ref: "#/components/schemas/WiderImpact"
            comparison:
              type: array
              description: One serving of each food, heaviest first. Alternatives respect the
                user's exclusions.
              items:
                $ref: "#/components/schemas/ComparedFood"
            actions:
              type: array
              description: The titles of actionDetails.
              items:
                type: string
            actionDetails:
              type: array
              items:
                $ref: "#/components/schemas/GuideAction"
            certifications:
              type: array
              description: The names of certificationDetails.
              items:
                type: string
            certificationDetails:
              type: array
              items:
                $ref: "#/components/schemas/GuideCertification"
            seasonMonths:
              type: array
              description: The months, 1 to 12, in which the region's own crop is sold; empty
                where unknown.
              items:
                type: integer
            concernBrands:
              type: array
              description: Newest first; the notes of one report are adjacent and share their
                first source.
              items:
                $ref: "#/components/schemas/BrandNote"
            goodBrands:
              type: array
              items:
                $ref: "#/components/schemas/BrandNote"
    GuideServing:
      type: object
      required:
        - label
        - massKg
        - totalCo2Kg
      properties:
        label:
          type: string
          description: Follows "per", as in "cup" or "100 g".
        massKg:
          type: number
          format: double
        totalCo2Kg:
          type: number
          format: double
    ComparedFood:
      type: object
      required:
        - foodId
        - name
        - illustration
        - grade
        - massKg
        - totalCo2Kg
        - isSubject
      properties:
        foodId:
          type: string
        name:
          type: string
        illustration:
          type: string
        grade:
          $ref: "#/components/schemas/Grade"
        massKg:
          type: number
          format: double
        totalCo2Kg:
          type: number
          format: double
        isSubject:
          type: boolean
          description: True for the guide's own food.
    WiderImpactKind:
      type: string
      enum:
        - deforestation
        - water
        - overfishing
        - labour
        - animal_welfare
        - biodiversity
        - pollution
        - waste
        - soil
    WiderImpact:
      type: object
      required:
        - kind
        - title
        - detail
      properties:
        kind:
          $ref: "#/components/schemas/WiderImpactKind"
        title:
          type: string
        detail:
          type: string
    GuideActionIcon:
      type: string
      enum:
        - leaf
        - label
        - swap
        - portion
        - store
        - freeze
        - cook
        - water
        - recycle
        - season
        - read
    GuideAction:
      type: object
      required:
        - icon
        - title
        - detail
      properties:
        icon:
          $ref: "#/components/schemas/GuideActionIcon"
        title:
          type: string
        detail:
          type: string
          description: May be empty.
    GuideCertificationIcon:
      type: string
      enum:
        - people
        - leaf
        - bird
        - fish
        - tree
        - animal
        - water
        - recycle
        - business
    GuideCertification:
      type: object
      required:
        - id
        - name
        - tagline
        - icon
        - verifies
        - doesNotVerify
        - url
      properties:
        id:
          type: string
        name:
          type: string
        tagline:
          type: string
        icon:
          $ref: "#/components/schemas/GuideCertificationIcon"
        verifies:
          type: string
        doesNotVerify:
          type: string
        url:
          type: string
    BrandNote:
      type: object
      required:
        - brand
        - summary
        - year
        - sources
      properties:
        brand:
          type: string
        summary:
          type: string
          description: The attributed finding.
        year:
          type: integer
          nullable: true
        sources:
          type: array
          description: The server sends at least one http(s) source, and the app drops a
            note without one.
          items:
            $ref: "#/components/schemas/BrandSource"
    BrandSource:
      type: object
      required:
        - title
        - isTitleDescriptive
        - publisher
        - url
      properties:
        title:
          type: string
        isTitleDescriptive:
          type: boolean
          description: True if title describes the page and is not its headline.
        publisher:
          type: string
        url:
          type: string
    GuideSuggestionList:
      type: object
      required:
        - suggestions
      properties:
        suggestions:
          type: array
          items:
            $ref: "#/components/schemas/GuideSuggestion"
    GuideSuggestion:
      type: object
      required:
        - foodId
        - title
        - illustration
        - isFromLists
      properties:
        foodId:
          type: string
        title:
          type: string
        illustration:
          type: string
        isFromLists:
          type: boolean
    IdentityProvider:
      type: string
      enum:
        - apple
        - google
    IdentityProviderList:
      type: object
      required:
        - providers
      properties:
        providers:
          type: array
          items:
            $ref: "#/components/schemas/IdentityProvider"
    SignInNonce:
      type: object
      required:
        - nonce
      properties:
        nonce:
          type: string
    ProviderCredential:
      type: object
      required:
        - identityToken
        - nonce
      properties:
        identityToken:
          type: string
          maxLength: 8192
        nonce:
          type: string
          maxLength: 128
        authorizationCode:
          type: string
          maxLength: 1024
          description: Required by Apple, whose refresh token is revoked when the account
            is deleted.
        displayName:
          type: string
          maxLength: 40
        device:
          $ref: "#/components/schemas/DeviceSettings"
    ProviderSignIn:
      type: object
      description: Holds exactly one of its two properties.
      properties:
        session:
          $ref: "#/components/schemas/Session"
        pendingLink:
          $ref: "#/components/schemas/PendingLink"
    PendingLink:
      type: object
      description: A code was sent to email. POST /auth/email sends another.
      required:
        - linkToken
        - email
      properties:
        linkToken:
          type: string
        email:
          type: string
    ProviderConfirmation:
      type: object
      required:
        - linkToken
        - code
      properties:
        linkToken:
          type: string
          maxLength: 128
        code:
          type: string
          maxLength: 32
        device:
          $ref: "#/components/schemas/DeviceSettings"
    InstacartOffer:
      type: object
      required:
        - productId
        - name
        - brand
        - illustration
        - size
        - grade
        - packageCount
        - price
      properties:
        productId:
          type: string
          format: uuid
        name:
          type: string
        brand:
          type: string
          nullable: true
        illustration:
          type: string
          nullable: true
        size:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/ProductPackageSize"
        grade:
          $ref: "#/components/schemas/NullableGrade"
        packageCount:
          type: integer
          description: The packages that cover the item's amount.
        price:
          type: number
          format: double
          nullable: true
          description: The operator's typical price of one package; an estimate.
    InstacartMatch:
      type: object
      required:
        - itemId
        - itemName
        - illustration
        - offer
      properties:
        itemId:
          type: string
          format: uuid
        itemName:
          type: string
        illustration:
          type: string
        offer:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/InstacartOffer"
    InstacartMatches:
      type: object
      required:
        - currency
        - matches
      properties:
        currency:
          type: string
          description: ISO 4217.
        matches:
          type: array
          items:
            $ref: "#/components/schemas/InstacartMatch"
    InstacartOffers:
      type: object
      required:
        - offers
      properties:
        offers:
          type: array
          items:
            $ref: "#/components/schemas/InstacartOffer"
    InstacartLine:
      type: object
      description: Without productId, the item is sent by its name and amount.
      required:
        - itemId
      properties:
        itemId:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        packageCount:
          type: integer
          minimum: 1
          maximum: 99
    InstacartLinkRequest:
      type: object
      required:
        - listId
        - lines
      properties:
        listId:
          type: string
          format: uuid
        lines:
          type: array
          minItems: 1
          maxItems: 300
          items:
            $ref: "#/components/schemas/InstacartLine"
    InstacartLink:
      type: object
      required:
        - url
      properties:
        url:
          type: string
    MutationId:
      description: Identifies one write. The server applies it once, however often it
        is sent.
      type: string
      format: uuid
    ItemName:
      type: string
      minLength: 1
      maxLength: 80
    ItemPackageSize:
      description: The content of one unit, as in "2 (8 ounce) cans", or null.
      type: object
      nullable: true
      required:
        - quantity
        - unit
      properties:
        quantity:
          type: number
          format: double
        unit:
          type: string
    ItemSwap:
      description: The swap that put this food on the list, or null. After A to B to
        C, it names B and saves A minus C.
      type: object
      nullable: true
      required:
        - id
        - fromName
        - savedCo2Kg
        - canUndo
      properties:
        id:
          type: string
          format: uuid
        fromName:
          type: string
        savedCo2Kg:
          type: number
          format: double
        canUndo:
          type: boolean
    ListItem:
      type: object
      required:
        - id
        - listId
        - name
        - quantity
        - unit
        - packageSize
        - isAmountAssumed
        - foodId
        - foodName
        - productId
        - group
        - aisle
        - illustration
        - agribalyseCode
        - proxyName
        - grade
        - co2Kg
        - massKg
        - totalCo2Kg
        - impacts
        - actions
        - swap
        - purchased
        - purchasedBy
        - purchasedAt
        - addedBy
        - createdAt
        - isDeleted
      properties:
        id:
          type: string
          format: uuid
        listId:
          type: string
          format: uuid
        name:
          type: string
        quantity:
          type: number
          format: double
          nullable: true
        unit:
          type: string
          nullable: true
          description: Singular, US spelling (gram, liter, fluid ounce, can). Null for a
            count.
        packageSize:
          $ref: "#/components/schemas/ItemPackageSize"
        isAmountAssumed:
          type: boolean
          description: massKg is that of a typical package.
        foodId:
          type: string
          nullable: true
        foodName:
          type: string
          nullable: true
        productId:
          type: string
          nullable: true
        group:
          type: string
          nullable: true
          description: The food group; non_food for household goods, which have no figures.
        aisle:
          $ref: "#/components/schemas/Aisle"
        illustration:
          type: string
          description: A Fluent Emoji name.
        agribalyseCode:
          type: string
          nullable: true
        proxyName:
          type: string
          nullable: true
          description: The food whose figures are used, if it is another one.
        grade:
          $ref: "#/components/schemas/NullableGrade"
        co2Kg:
          type: number
          format: double
          nullable: true
          description: Per kg purchased.
        massKg:
          type: number
          format: double
          nullable: true
        totalCo2Kg:
          type: number
          format: double
          nullable: true
        impacts:
          type: array
          items:
            $ref: "#/components/schemas/Impact"
        actions:
          type: array
          items:
            type: string
        swap:
          $ref: "#/components/schemas/ItemSwap"
        purchased:
          type: boolean
        purchasedBy:
          type: string
          format: uuid
          nullable: true
        purchasedAt:
          type: string
          format: date-time
          nullable: true
        addedBy:
          type: string
          format: uuid
          nullable: true
          description: Null after that account is deleted.
        createdAt:
          type: string
          format: date-time
        isDeleted:
          type: boolean
          description: True only in the response to a write on a deleted item.
    AddListItemRequest:
      type: object
      required:
        - id
        - text
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 300
          description: As typed. With productId it is the name and is not parsed.
        foodId:
          type: string
          maxLength: 100
          description: Replaces the matched food.
        productId:
          type: string
          maxLength: 100
        quantity:
          type: number
          format: double
          description: Above 0. With unit, replaces the parsed amount.
        unit:
          type: string
          maxLength: 30
        changedAt:
          $ref: "#/components/schemas/ChangedAt"
    SeenItem:
      description: >
        The item as the shopper saw it, sent with `purchased: true`; it becomes
        the purchase.

        Omit it while the shopper's own add or edit of the item is still
        pending. The purchase is then

        the item without the changes that other members made after `changedAt`.
      type: object
      required:
        - name
        - quantity
        - unit
        - foodId
        - productId
      properties:
        name:
          $ref: "#/components/schemas/ItemName"
        quantity:
          type: number
          format: double
          nullable: true
        unit:
          type: string
          maxLength: 30
          nullable: true
        foodId:
          type: string
          maxLength: 100
          nullable: true
        productId:
          type: string
          maxLength: 100
          nullable: true
    UpdateListItemRequest:
      type: object
      properties:
        name:
          $ref: "#/components/schemas/ItemName"
        foodId:
          description: A correction, remembered for this user and name; null means no
            food. Without it, a new name is matched again.
          type: string
          maxLength: 100
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        productId:
          type: string
          maxLength: 100
          description: Makes the item this product without recording a swap.
        quantity:
          description: Above 0; null removes the amount. Send it together with unit.
          type: number
          format: double
          nullable: true
          x-go-type: nullable.Nullable[float64]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        unit:
          description: Null means a count.
          type: string
          maxLength: 30
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        purchased:
          type: boolean
        seen:
          $ref: "#/components/schemas/SeenItem"
        changedAt:
          $ref: "#/components/schemas/ChangedAt"
        mutationId:
          $ref: "#/components/schemas/MutationId"
    DeleteListItemRequest:
      type: object
      properties:
        changedAt:
          $ref: "#/components/schemas/ChangedAt"
        mutationId:
          $ref: "#/components/schemas/MutationId"
    MergeListItemRequest:
      type: object
      required:
        - mutationId
        - sourceItemId
      properties:
        mutationId:
          $ref: "#/components/schemas/MutationId"
        sourceItemId:
          type: string
          format: uuid
        changedAt:
          $ref: "#/components/schemas/ChangedAt"
    BuyAgainRequest:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
          description: The new item's id.
        changedAt:
          $ref: "#/components/schemas/ChangedAt"
    ItemIdsRequest:
      type: object
      required:
        - itemIds
      properties:
        itemIds:
          type: array
          maxItems: 300
          items:
            type: string
            format: uuid
        changedAt:
          $ref: "#/components/schemas/ChangedAt"
        mutationId:
          $ref: "#/components/schemas/MutationId"
    ChangedAt:
      description: When the user made the change, on the server's clock. Capped at the
        server's time, which is also the default.
      type: string
      format: date-time
    ListName:
      type: string
      minLength: 1
      maxLength: 60
    CreateListRequest:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/ListName"
        changedAt:
          $ref: "#/components/schemas/ChangedAt"
    UpdateListRequest:
      type: object
      properties:
        name:
          $ref: "#/components/schemas/ListName"
        aisleOrder:
          description: Omitted aisles follow in the default order.
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/Aisle"
        changedAt:
          $ref: "#/components/schemas/ChangedAt"
        mutationId:
          $ref: "#/components/schemas/MutationId"
    ListRole:
      type: string
      enum:
        - owner
        - partner
    ListMember:
      type: object
      required:
        - id
        - displayName
        - role
        - joinedAt
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          description: Empty if the user has not set one.
        role:
          $ref: "#/components/schemas/ListRole"
        joinedAt:
          type: string
          format: date-time
    SwapPlanSummary:
      description: What the closest match of every unpurchased item would save. Always
        current.
      type: object
      required:
        - swapCount
        - savedCo2Kg
        - itemIds
      properties:
        swapCount:
          type: integer
        savedCo2Kg:
          type: number
          format: double
        itemIds:
          type: array
          items:
            type: string
            format: uuid
          description: The items with a swap, largest saving first.
    ReportItem:
      type: object
      required:
        - itemId
        - name
        - illustration
        - totalCo2Kg
      properties:
        itemId:
          type: string
          format: uuid
        name:
          type: string
        illustration:
          type: string
        totalCo2Kg:
          type: number
          format: double
    ListReport:
      description: The last analysis, null before the first. It is stale while the
        list's analysedAt is null.
      type: object
      nullable: true
      required:
        - ecoScore
        - totalCo2Kg
        - toBuyCo2Kg
        - boughtCo2Kg
        - drivingKm
        - itemCount
        - estimatedItemCount
        - highestImpactItems
      properties:
        ecoScore:
          $ref: "#/components/schemas/NullableGrade"
        totalCo2Kg:
          type: number
          format: double
          nullable: true
          description: Null if no item is estimated.
        toBuyCo2Kg:
          type: number
          format: double
          description: Follows check-offs while the report is current.
        boughtCo2Kg:
          type: number
          format: double
        drivingKm:
          type: number
          format: double
          nullable: true
        itemCount:
          type: integer
        estimatedItemCount:
          type: integer
        highestImpactItems:
          type: array
          items:
            $ref: "#/components/schemas/ReportItem"
    ListSummary:
      type: object
      required:
        - id
        - ownerId
        - name
        - version
        - memberIds
        - members
        - itemCount
        - purchasedItemCount
        - illustrations
        - ecoScore
        - totalCo2Kg
        - analysedAt
        - swapPlan
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        name:
          type: string
        version:
          type: integer
          description: Grows with every change.
        memberIds:
          type: array
          items:
            type: string
            format: uuid
        members:
          type: array
          items:
            $ref: "#/components/schemas/ListMember"
          description: In order of joining.
        itemCount:
          type: integer
        purchasedItemCount:
          type: integer
        illustrations:
          type: array
          items:
            type: string
          description: Of the first five items, unpurchased ones first.
        ecoScore:
          $ref: "#/components/schemas/NullableGrade"
        totalCo2Kg:
          type: number
          format: double
          nullable: true
          description: From the last report, like ecoScore, also if it is stale.
        analysedAt:
          type: string
          format: date-time
          nullable: true
        swapPlan:
          $ref: "#/components/schemas/SwapPlanSummary"
        updatedAt:
          type: string
          format: date-time
    ListSummaryPage:
      type: object
      required:
        - lists
        - nextCursor
      properties:
        lists:
          type: array
          items:
            $ref: "#/components/schemas/ListSummary"
        nextCursor:
          type: string
          nullable: true
    DuplicateItem:
      description: An unpurchased item that can be merged into an earlier one.
      type: object
      required:
        - itemId
        - duplicateOfItemId
      properties:
        itemId:
          type: string
          format: uuid
        duplicateOfItemId:
          type: string
          format: uuid
    ShoppingList:
      allOf:
        - $ref: "#/components/schemas/ListSummary"
        - type: object
          required:
            - items
            - aisleOrder
            - report
            - highestImpactItemIds
            - formerMembers
            - duplicates
          properties:
            items:
              type: array
              items:
                $ref: "#/components/schemas/ListItem"
              description: In order of creation.
            aisleOrder:
              type: array
              items:
                $ref: "#/components/schemas/Aisle"
              description: Every aisle once.
            report:
              $ref: "#/components/schemas/ListReport"
            highestImpactItemIds:
              type: array
              items:
                type: string
                format: uuid
            formerMembers:
              type: array
              items:
                $ref: "#/components/schemas/ListMember"
              description: People who left, to name who added or bought an item.
            duplicates:
              type: array
              items:
                $ref: "#/components/schemas/DuplicateItem"
    BarcodeSymbology:
      type: string
      description: The type that the scanner reported. It tells UPC-E from EAN-8; omit
        it for a typed code.
      enum:
        - ean13
        - ean8
        - upc_a
        - upc_e
    ProductPackageUnit:
      type: string
      enum:
        - gram
        - milliliter
        - piece
    ProductPackageSize:
      type: object
      required:
        - quantity
        - unit
      properties:
        quantity:
          type: number
          format: double
        unit:
          $ref: "#/components/schemas/ProductPackageUnit"
    ProductSummary:
      type: object
      description: A branded product, or a generic catalog food, which has no barcode.
      required:
        - id
        - barcode
        - name
        - brand
        - foodId
        - illustration
        - grade
        - co2Kg
        - co2KgPerUnit
        - massKg
        - packageSize
        - foodName
        - proxyName
        - impacts
        - certifications
      properties:
        id:
          type: string
          format: uuid
        barcode:
          type: string
          nullable: true
        name:
          type: string
        brand:
          type: string
          nullable: true
        foodId:
          type: string
          nullable: true
        illustration:
          type: string
          nullable: true
        grade:
          $ref: "#/components/schemas/NullableGrade"
        co2Kg:
          type: number
          format: double
          nullable: true
          description: kg CO2e per kg
        co2KgPerUnit:
          type: number
          format: double
          nullable: true
          description: kg CO2e per package
        massKg:
          type: number
          format: double
          nullable: true
          description: Mass of one package
        packageSize:
          description: Null if the product states none; the figures then assume the food's
            typical package.
          nullable: true
          allOf:
            - $ref: "#/components/schemas/ProductPackageSize"
        foodName:
          type: string
          nullable: true
          description: The catalog food that the figures describe
        proxyName:
          type: string
          nullable: true
          description: The source row when it is another food
        impacts:
          type: array
          items:
            $ref: "#/components/schemas/Impact"
        certifications:
          type: array
          items:
            type: string
    ProductAlternative:
      type: object
      required:
        - product
        - equivalentCo2Kg
        - savedCo2Kg
        - tip
      properties:
        product:
          $ref: "#/components/schemas/ProductSummary"
        equivalentCo2Kg:
          type: number
          format: double
          description: kg CO2e of the amount that replaces one package of the original
        savedCo2Kg:
          type: number
          format: double
        tip:
          type: string
    Product:
      allOf:
        - $ref: "#/components/schemas/ProductSummary"
        - type: object
          required:
            - alternativeIds
            - alternatives
          properties:
            alternativeIds:
              type: array
              items:
                type: string
                format: uuid
            alternatives:
              type: array
              items:
                $ref: "#/components/schemas/ProductAlternative"
    ProductPage:
      type: object
      required:
        - products
        - nextCursor
      properties:
        products:
          type: array
          items:
            $ref: "#/components/schemas/ProductSummary"
        nextCursor:
          type: string
          nullable: true
    ProductQueryResult:
      oneOf:
        - $ref: "#/components/schemas/Product"
        - $ref: "#/components/schemas/ProductPage"
    ProgressScope:
      type: string
      enum:
        - me
        - household
    ProgressDays:
      type: string
      enum:
        - "30"
        - "90"
        - all
    ProgressBucketUnit:
      type: string
      enum:
        - week
        - month
    Progress:
      type: object
      required:
        - co2AvoidedKg
        - totalFootprintKg
        - averageEcoScore
        - averageGradeRank
        - purchaseCount
        - unestimatedCount
        - hasEarlierPurchases
        - previousPeriod
        - bucketUnit
        - buckets
        - groups
        - grades
        - hasSharedList
        - members
        - suggestions
        - recentSwaps
        - pendingSwaps
        - pendingSwapCount
      properties:
        co2AvoidedKg:
          type: number
          format: double
        totalFootprintKg:
          type: number
          format: double
        averageEcoScore:
          $ref: "#/components/schemas/NullableGrade"
        averageGradeRank:
          type: number
          format: double
          nullable: true
          description: The mean before rounding, from 1 (A) to 6 (F).
        purchaseCount:
          type: integer
        unestimatedCount:
          type: integer
          description: The purchases that have no figures.
        hasEarlierPurchases:
          type: boolean
          description: The scope has purchases before the period.
        previousPeriod:
          $ref: "#/components/schemas/PreviousPeriod"
        bucketUnit:
          $ref: "#/components/schemas/ProgressBucketUnit"
        buckets:
          type: array
          description: Oldest first. They sum to the totals.
          items:
            $ref: "#/components/schemas/ProgressBucket"
        groups:
          type: array
          description: Largest footprint first.
          items:
            $ref: "#/components/schemas/GroupFootprint"
        grades:
          type: array
          description: One entry for each grade, A to F.
          items:
            $ref: "#/components/schemas/PurchaseGradeCount"
        hasSharedList:
          type: boolean
          description: One of the user's lists has another member.
        members:
          type: array
          description: The user, then the others by name. Empty in the `me` scope.
          items:
            $ref: "#/components/schemas/MemberContribution"
        suggestions:
          type: array
          items:
            $ref: "#/components/schemas/ProgressSuggestion"
        recentSwaps:
          type: array
          items:
            $ref: "#/components/schemas/ProgressSwap"
        pendingSwaps:
          type: array
          description: The newest 50 swaps that are waiting to be bought, whatever the
            period.
          items:
            $ref: "#/components/schemas/ProgressSwap"
        pendingSwapCount:
          type: integer
    PreviousPeriod:
      description: The period of the same length before this one, or null unless the
        history covers it.
      type: object
      nullable: true
      required:
        - co2AvoidedKg
        - totalFootprintKg
        - averageEcoScore
        - averageGradeRank
      properties:
        co2AvoidedKg:
          type: number
          format: double
        totalFootprintKg:
          type: number
          format: double
        averageEcoScore:
          $ref: "#/components/schemas/NullableGrade"
        averageGradeRank:
          type: number
          format: double
          nullable: true
    ProgressBucket:
      type: object
      required:
        - startDate
        - endDate
        - footprintKg
        - avoidedKg
        - purchaseCount
      properties:
        startDate:
          type: string
          format: date
          description: In the user's time zone.
        endDate:
          type: string
          format: date
          description: Inclusive.
        footprintKg:
          type: number
          format: double
        avoidedKg:
          type: number
          format: double
        purchaseCount:
          type: integer
    GroupFootprint:
      type: object
      required:
        - group
        - illustration
        - footprintKg
      properties:
        group:
          type: string
        illustration:
          type: string
          description: That of the group's food with the largest footprint.
        footprintKg:
          type: number
          format: double
    PurchaseGradeCount:
      type: object
      required:
        - grade
        - purchaseCount
      properties:
        grade:
          $ref: "#/components/schemas/Grade"
        purchaseCount:
          type: integer
    MemberContribution:
      type: object
      required:
        - userId
        - displayName
        - isCurrent
        - footprintKg
        - avoidedKg
        - purchaseCount
      properties:
        userId:
          type: string
          format: uuid
          nullable: true
          description: Null for deleted accounts.
        displayName:
          type: string
          nullable: true
        isCurrent:
          type: boolean
          description: Is the user or shares a list with the user now.
        footprintKg:
          type: number
          format: double
        avoidedKg:
          type: number
          format: double
        purchaseCount:
          type: integer
    ProgressSuggestion:
      type: object
      required:
        - foodId
        - name
        - illustration
        - footprintKg
        - purchaseCount
        - toFoodId
        - toName
        - toIllustration
        - tip
        - monthlySavingKg
      properties:
        foodId:
          type: string
        name:
          type: string
        illustration:
          type: string
        footprintKg:
          type: number
          format: double
        purchaseCount:
          type: integer
        toFoodId:
          type: string
        toName:
          type: string
        toIllustration:
          type: string
        tip:
          type: string
        monthlySavingKg:
          type: number
          format: double
          description: Per 30 days at the period's rate of buying.
    ProgressSwap:
      type: object
      required:
        - id
        - userId
        - userName
        - listId
        - fromName
        - fromIllustration
        - toName
        - toIllustration
        - co2BeforeKg
        - co2AfterKg
        - createdAt
        - purchasedAt
        - buyerId
        - buyerName
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
          description: Who swapped. Null for a deleted account.
        userName:
          type: string
          nullable: true
        listId:
          type: string
          format: uuid
          nullable: true
        fromName:
          type: string
        fromIllustration:
          type: string
        toName:
          type: string
        toIllustration:
          type: string
        co2BeforeKg:
          type: number
          format: double
        co2AfterKg:
          type: number
          format: double
        createdAt:
          type: string
          format: date-time
        purchasedAt:
          type: string
          format: date-time
          nullable: true
          description: Null while waiting to be bought.
        buyerId:
          type: string
          format: uuid
          nullable: true
        buyerName:
          type: string
          nullable: true
    ProgressSwapPage:
      type: object
      required:
        - swaps
        - nextCursor
      properties:
        swaps:
          type: array
          items:
            $ref: "#/components/schemas/ProgressSwap"
        nextCursor:
          type: string
          nullable: true
    Purchase:
      type: object
      required:
        - id
        - name
        - quantity
        - unit
        - illustration
        - grade
        - totalCo2Kg
        - avoidedCo2Kg
        - purchasedAt
        - buyerId
        - buyerName
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        quantity:
          type: number
          format: double
          nullable: true
        unit:
          type: string
          nullable: true
        illustration:
          type: string
        grade:
          $ref: "#/components/schemas/NullableGrade"
        totalCo2Kg:
          type: number
          format: double
          nullable: true
        avoidedCo2Kg:
          type: number
          format: double
        purchasedAt:
          type: string
          format: date-time
        buyerId:
          type: string
          format: uuid
          nullable: true
          description: Null for a deleted account.
        buyerName:
          type: string
          nullable: true
    PurchasePage:
      type: object
      required:
        - purchases
        - nextCursor
      properties:
        purchases:
          type: array
          items:
            $ref: "#/components/schemas/Purchase"
        nextCursor:
          type: string
          nullable: true
    ImportRecipeRequest:
      description: Exactly one of url and text.
      type: object
      properties:
        url:
          description: As typed or shared. The scheme may be missing, and words may
            surround the address.
          type: string
          minLength: 1
          maxLength: 2000
        text:
          type: string
          minLength: 1
          maxLength: 20000
    RecipeImportStatus:
      type: string
      enum:
        - queued
        - reading
        - done
        - failed
    RecipeImport:
      type: object
      required:
        - id
        - status
        - recipe
        - error
        - imagePath
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: "#/components/schemas/RecipeImportStatus"
        recipe:
          description: Set when the status is done.
          nullable: true
          allOf:
            - $ref: "#/components/schemas/Recipe"
        error:
          description: Set when the status is failed. Its code is no_recipe_in_image,
            recipe_too_long, invalid_photo or photo_reading_failed.
          nullable: true
          allOf:
            - $ref: "#/components/schemas/Error"
        imagePath:
          type: string
          nullable: true
          description: The path of getRecipeImage; it needs the bearer header.
        createdAt:
          type: string
          format: date-time
    RecipeImports:
      type: object
      required:
        - imports
      properties:
        imports:
          type: array
          items:
            $ref: "#/components/schemas/RecipeImport"
    RecipeLevel:
      type: string
      enum:
        - original
        - better
        - best
    RecipeSourceType:
      type: string
      enum:
        - url
        - image
        - text
    RecipeSummary:
      description: The figures are those of the chosen variant.
      type: object
      required:
        - id
        - title
        - sourceType
        - illustration
        - imagePath
        - chosenLevel
        - ecoScore
        - co2Kg
        - needsReview
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        sourceType:
          $ref: "#/components/schemas/RecipeSourceType"
        illustration:
          type: string
          description: A Fluent Emoji name.
        imagePath:
          type: string
          nullable: true
        chosenLevel:
          $ref: "#/components/schemas/RecipeLevel"
        ecoScore:
          $ref: "#/components/schemas/NullableGrade"
        co2Kg:
          type: number
          format: double
          nullable: true
        needsReview:
          type: boolean
        createdAt:
          type: string
          format: date-time
    RecipeSummaryPage:
      type: object
      required:
        - recipes
        - totalCount
        - nextCursor
      properties:
        recipes:
          type: array
          items:
            $ref: "#/components/schemas/RecipeSummary"
        totalCount:
          type: integer
          description: The number of recipes that match q.
        nextCursor:
          type: string
          nullable: true
    RecipeLine:
      description: A line as the editor shows it.
      type: object
      required:
        - text
        - isHeading
        - foodId
        - foodName
        - illustration
        - isFoodChosen
        - needsCheck
      properties:
        text:
          type: string
        isHeading:
          type: boolean
          description: A line that ends with a colon, such as "For the sauce:".
        foodId:
          type: string
          nullable: true
        foodName:
          type: string
          nullable: true
        illustration:
          type: string
        isFoodChosen:
          type: boolean
          description: The user set foodId; send it again in an update to keep it.
        needsCheck:
          type: boolean
          description: The amount was illegible in the photo and is a guess.
    RecipeSwap:
      type: object
      required:
        - fromName
        - toName
        - fromQuantity
        - fromUnit
        - fromIllustration
        - savedCo2Kg
        - tip
      properties:
        fromName:
          type: string
        toName:
          type: string
        fromQuantity:
          type: number
          format: double
          nullable: true
        fromUnit:
          type: string
          nullable: true
        fromIllustration:
          type: string
        savedCo2Kg:
          type: number
          format: double
        tip:
          type: string
          description: How the swap changes the cooking.
    RecipeIngredient:
      type: object
      required:
        - lineIndex
        - text
        - section
        - name
        - quantity
        - unit
        - foodId
        - illustration
        - grade
        - totalCo2Kg
        - isKeyImpact
        - isStaple
        - swap
      properties:
        lineIndex:
          type: integer
          description: The index in ingredientLines; it identifies the ingredient in every
            variant.
        text:
          type: string
          description: The original line, with its preparation.
        section:
          type: string
          nullable: true
          description: The heading above the line.
        name:
          type: string
        quantity:
          type: number
          format: double
          nullable: true
        unit:
          type: string
          nullable: true
          description: As on a list item.
        foodId:
          type: string
          nullable: true
        illustration:
          type: string
        grade:
          $ref: "#/components/schemas/NullableGrade"
        totalCo2Kg:
          type: number
          format: double
          nullable: true
        isKeyImpact:
          type: boolean
          description: The original line is one of keyIngredients.
        isStaple:
          type: boolean
          description: Water, salt or pepper, which start deselected in Add to list.
        swap:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/RecipeSwap"
    CookStepSegment:
      type: object
      required:
        - text
        - isIngredient
      properties:
        text:
          type: string
        isIngredient:
          type: boolean
    CookTimer:
      type: object
      required:
        - seconds
        - label
      properties:
        seconds:
          type: integer
          description: The lower bound of a range.
        label:
          type: string
          description: As written, such as "10–12 minutes".
    CookStep:
      type: object
      required:
        - segments
        - illustration
        - lineIndexes
        - swaps
        - timers
      properties:
        segments:
          description: The text in order, with the names of the variant's ingredients.
          type: array
          items:
            $ref: "#/components/schemas/CookStepSegment"
        illustration:
          type: string
        lineIndexes:
          type: array
          items:
            type: integer
          description: The ingredients that the step uses.
        swaps:
          type: array
          items:
            $ref: "#/components/schemas/RecipeSwap"
          description: The swaps that this step is the first to use.
        timers:
          type: array
          items:
            $ref: "#/components/schemas/CookTimer"
    RecipeVariant:
      type: object
      required:
        - level
        - ingredients
        - ecoScore
        - co2Kg
        - co2KgPerServing
        - savedCo2Kg
        - swaps
        - estimatedCount
        - cookSteps
      properties:
        level:
          $ref: "#/components/schemas/RecipeLevel"
        ingredients:
          type: array
          items:
            $ref: "#/components/schemas/RecipeIngredient"
        ecoScore:
          $ref: "#/components/schemas/NullableGrade"
        co2Kg:
          type: number
          format: double
          nullable: true
          description: The whole recipe. Null if no ingredient is estimated.
        co2KgPerServing:
          type: number
          format: double
          nullable: true
        savedCo2Kg:
          type: number
          format: double
        swaps:
          type: array
          items:
            type: string
          description: One "from → to" per swapped line. Empty if the variant equals the
            original.
        estimatedCount:
          type: integer
          description: How many of the ingredients have figures.
        cookSteps:
          type: array
          items:
            $ref: "#/components/schemas/CookStep"
    Recipe:
      type: object
      required:
        - id
        - userId
        - title
        - sourceType
        - sourceUrl
        - illustration
        - imagePath
        - servings
        - isServingsAssumed
        - ingredientLines
        - steps
        - variants
        - chosenLevel
        - keyIngredients
        - isAlreadyLight
        - needsReview
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        title:
          type: string
        sourceType:
          $ref: "#/components/schemas/RecipeSourceType"
        sourceUrl:
          type: string
          nullable: true
        illustration:
          type: string
          description: A Fluent Emoji name.
        imagePath:
          description: The page's image or the user's photo, as the path of
            getRecipeImage; it needs the bearer header.
          type: string
          nullable: true
        servings:
          type: integer
        isServingsAssumed:
          type: boolean
          description: The source gave none, and servings is 4.
        ingredientLines:
          type: array
          items:
            $ref: "#/components/schemas/RecipeLine"
        steps:
          type: array
          items:
            type: string
          description: May be empty.
        variants:
          description: Original, better and best, in that order.
          type: array
          minItems: 3
          maxItems: 3
          items:
            $ref: "#/components/schemas/RecipeVariant"
        chosenLevel:
          $ref: "#/components/schemas/RecipeLevel"
        keyIngredients:
          type: array
          items:
            type: string
          description: Up to three names, largest impact first.
        isAlreadyLight:
          type: boolean
        needsReview:
          type: boolean
          description: "Read from a photo and not edited since: open it in the editor."
        createdAt:
          type: string
          format: date-time
    RecipeLineUpdate:
      type: object
      required:
        - text
      properties:
        text:
          type: string
          maxLength: 500
          description: A blank line is dropped.
        foodId:
          description: Replaces the matched food; null means no food. Without it, the text
            is matched.
          type: string
          maxLength: 100
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import:
            path: github.com/oapi-codegen/nullable
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    UpdateRecipeRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        servings:
          type: integer
          minimum: 1
          maximum: 200
          description: How many the amounts serve; it does not scale them.
        ingredientLines:
          type: array
          minItems: 1
          maxItems: 100
          items:
            $ref: "#/components/schemas/RecipeLineUpdate"
        steps:
          type: array
          maxItems: 100
          items:
            type: string
            maxLength: 2000
        chosenLevel:
          $ref: "#/components/schemas/RecipeLevel"
    AddRecipeToListRequest:
      type: object
      required:
        - mutationId
        - listId
      properties:
        mutationId:
          type: string
          format: uuid
          description: The server applies it once, however often it is sent.
        listId:
          type: string
          format: uuid
        level:
          $ref: "#/components/schemas/RecipeLevel"
        servings:
          description: Amounts are multiplied by servings ÷ the recipe's; a count of
            pieces or containers is then rounded up.
          type: integer
          minimum: 1
          maximum: 200
        lineIndexes:
          description: The selection. Without it, every ingredient that is not a staple.
          type: array
          minItems: 1
          maxItems: 100
          items:
            type: integer
    AddRecipeToListResult:
      type: object
      required:
        - addedCount
        - mergedCount
      properties:
        addedCount:
          type: integer
        mergedCount:
          type: integer
    ScanSource:
      type: string
      enum:
        - barcode
        - search
    ScanInput:
      type: object
      required:
        - id
        - source
      properties:
        id:
          type: string
          format: uuid
        source:
          $ref: "#/components/schemas/ScanSource"
        barcode:
          type: string
          minLength: 1
          maxLength: 64
        symbology:
          $ref: "#/components/schemas/BarcodeSymbology"
        productId:
          type: string
          format: uuid
        scannedAt:
          type: string
          format: date-time
          description: The time of the scan, capped at the server's time, which is the
            default
    ScanRecord:
      type: object
      required:
        - id
        - productId
        - scannedAt
        - source
        - scanCount
        - product
      properties:
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        scannedAt:
          type: string
          format: date-time
        source:
          $ref: "#/components/schemas/ScanSource"
        scanCount:
          type: integer
          description: How many of the user's scans are of this product
        product:
          $ref: "#/components/schemas/ProductSummary"
    ScanResult:
      type: object
      required:
        - id
        - scannedAt
        - product
      properties:
        id:
          type: string
          format: uuid
        scannedAt:
          type: string
          format: date-time
        product:
          $ref: "#/components/schemas/Product"
    ScanPage:
      type: object
      required:
        - scans
        - nextCursor
      properties:
        scans:
          type: array
          items:
            $ref: "#/components/schemas/ScanRecord"
        nextCursor:
          type: string
          nullable: true
    ScanGradeCount:
      type: object
      required:
        - grade
        - productCount
      properties:
        grade:
          $ref: "#/components/schemas/Grade"
        productCount:
          type: integer
    ScanSummary:
      type: object
      required:
        - scanCount
        - productCount
        - grades
      properties:
        scanCount:
          type: integer
        productCount:
          type: integer
          description: Distinct products with or without a grade
        grades:
          type: array
          description: One entry for each grade, A to F
          items:
            $ref: "#/components/schemas/ScanGradeCount"
    Invite:
      type: object
      required:
        - code
        - listId
        - expiresAt
        - usedBy
      properties:
        code:
          type: string
        listId:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
        usedBy:
          type: string
          format: uuid
          nullable: true
    SwapOption:
      type: object
      required:
        - itemId
        - fromFoodId
        - foodId
        - name
        - illustration
        - quantity
        - unit
        - massKg
        - grade
        - totalCo2Kg
        - savedCo2Kg
        - savedShare
        - tip
        - isClosest
        - isBiggest
      properties:
        itemId:
          type: string
          format: uuid
        fromFoodId:
          type: string
        foodId:
          type: string
        name:
          type: string
        illustration:
          type: string
        quantity:
          type: number
          format: double
        unit:
          type: string
          nullable: true
        massKg:
          type: number
          format: double
        grade:
          $ref: "#/components/schemas/Grade"
        totalCo2Kg:
          type: number
          format: double
        savedCo2Kg:
          type: number
          format: double
        savedShare:
          type: number
          format: double
          description: From 0 to 1, of the item's footprint.
        tip:
          type: string
        isClosest:
          type: boolean
          description: True for one option of each item. These make up the swap plan.
        isBiggest:
          type: boolean
          description: True for one option of each item, which may also be the closest.
    SwapOptions:
      type: object
      required:
        - options
        - totalCo2Kg
        - massKg
      properties:
        options:
          type: array
          items:
            $ref: "#/components/schemas/SwapOption"
          description: Largest saving first.
        totalCo2Kg:
          type: number
          format: double
          description: Of the list's estimated items now, to preview a plan's total and
            grade.
        massKg:
          type: number
          format: double
    CreateSwapRequest:
      description: Takes foodId or productId.
      type: object
      required:
        - id
        - itemId
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        foodId:
          type: string
          maxLength: 100
        productId:
          type: string
          maxLength: 100
    Swap:
      type: object
      required:
        - id
        - userId
        - listId
        - itemId
        - fromName
        - toName
        - fromFoodId
        - toFoodId
        - co2BeforeKg
        - co2AfterKg
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        listId:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
          nullable: true
        fromName:
          type: string
        toName:
          type: string
        fromFoodId:
          type: string
        toFoodId:
          type: string
        co2BeforeKg:
          type: number
          format: double
        co2AfterKg:
          type: number
          format: double
        createdAt:
          type: string
          format: date-time
    ApplySwapPlanRequest:
      type: object
      required:
        - id
        - swaps
      properties:
        id:
          type: string
          format: uuid
        swaps:
          type: array
          minItems: 1
          maxItems: 300
          items:
            $ref: "#/components/schemas/CreateSwapRequest"
    SwapPlan:
      type: object
      required:
        - id
        - swaps
      properties:
        id:
          type: string
          format: uuid
        swaps:
          type: array
          items:
            $ref: "#/components/schemas/Swap"
    HiddenSwap:
      type: object
      required:
        - from
        - to
      properties:
        from:
          $ref: "#/components/schemas/Food"
        to:
          $ref: "#/components/schemas/Food"
    HiddenSwaps:
      type: object
      required:
        - hiddenSwaps
      properties:
        hiddenSwaps:
          type: array
          items:
            $ref: "#/components/schemas/HiddenSwap"
  parameters:
    GuideId:
      name: guideId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ItemId:
      name: itemId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ListId:
      name: listId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    IfNoneMatch:
      name: If-None-Match
      in: header
      schema:
        type: string
    ProgressScopeParameter:
      name: scope
      in: query
      description: The default is `me`.
      schema:
        $ref: "#/components/schemas/ProgressScope"
    ProgressDaysParameter:
      name: days
      in: query
      description: The default is `30`.
      schema:
        $ref: "#/components/schemas/ProgressDays"
    RecipeId:
      name: recipeId
      in: path
      required: true
      schema:
        type: string
        format: uuid
