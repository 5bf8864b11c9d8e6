paths:
  /lists/{listId}/invites:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
    post:
      operationId: createInvite
      tags: [sharing]
      summary: Creates a single-use code that is valid for 7 days. Any member may invite.
      responses:
        '201':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Error' }
  /invites/{code}/join:
    parameters:
      - { name: code, in: path, required: true, description: 'Case, spaces and hyphens are ignored.', schema: { type: string, maxLength: 40 } }
    post:
      operationId: joinList
      tags: [sharing]
      summary: Redeems an invite.
      description: Fails with `invite_not_found`, `invite_expired`, `invite_used`, `already_member`, `list_members_full` or `too_many_invite_attempts`.
      responses:
        '200':
          description: The joined list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShoppingList' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/leave:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
    post:
      operationId: leaveList
      tags: [sharing]
      summary: Ends the user's membership. Partners only.
      responses:
        '204':
          description: Left.
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/members/{userId}:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: removeListMember
      tags: [sharing]
      summary: Removes a partner. Owner only; a replay succeeds.
      responses:
        '204':
          description: Removed.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Invite:
      type: object
      required: [code, listId, expiresAt, usedBy]
      properties:
        code: { type: string }
        listId: { type: string, format: uuid }
        expiresAt: { type: string, format: date-time }
        usedBy: { type: string, format: uuid, nullable: true }
