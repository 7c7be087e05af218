paths:
  /auth/code:
    post:
      operationId: requestCode
      summary: Emails a 6-digit sign-in code, which replaces any earlier one.
      description: 'Problem codes: invalid_request, rate_limited, unavailable.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchanges a sign-in code for tokens, and creates the account on first use.
      description: 'Problem codes: invalid_request, invalid_code, expired_code, too_many_attempts, rate_limited.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: The new session's tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthTokens' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotates a refresh token. A repeated request returns the same new refresh token.
      description: 'Problem codes: invalid_token, account_deleted.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: The session's next tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthTokens' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the session of a refresh token, and its access tokens.
      description: 'Problem codes: invalid_token.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '204': { description: The session no longer exists. }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    delete:
      operationId: deleteAccount
      summary: Deletes every row and file of the user.
      description: A repeated request gets account_deleted, which also means success.
      responses:
        '204': { description: The account was deleted. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320, description: Trimmed and compared without case. }
        language: { type: string, enum: [en, es], description: The language of the email. }
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 2048 }
    AuthTokens:
      type: object
      required: [accessToken, refreshToken, userId, email]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        userId: { type: string, format: uuid }
        email: { type: string }
