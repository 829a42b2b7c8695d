openapi: 3.0.3
info:
  title: Trato API
  version: 1.0.0
paths:
  /auth/request:
    post:
      operationId: auth_request_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequestRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /config:
    get:
      operationId: config_retrieve
      tags:
      - config
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Config'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: health_retrieve
      description: Answer 204 when the database is reachable, else 503.
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: me_retrieve
      description: GET and PUT of /me. `trato.account_deletion` adds DELETE and routes
        the path.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: me_update
      description: GET and PUT of /me. `trato.account_deletion` adds DELETE and routes
        the path.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/contacts:
    post:
      operationId: me_contacts_create
      description: Link the contact whose code was requested through POST /auth/request.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/language:
    put:
      operationId: me_language_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LanguageRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        '503':
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    City:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        name:
          type: string
          maxLength: 80
        department:
          type: string
          maxLength: 80
      required:
      - department
      - id
      - name
    CodeRequestRequest:
      type: object
      properties:
        language:
          enum:
          - es
          - en
          type: string
          description: |-
            * `es` - Spanish
            * `en` - English
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
        contact:
          type: string
          minLength: 1
          maxLength: 254
      required:
      - contact
    CodeVerificationRequest:
      type: object
      properties:
        contact:
          type: string
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - contact
    Company:
      type: object
      properties:
        name:
          type: string
        tax_id:
          type: string
        address:
          type: string
        email:
          type: string
      required:
      - address
      - email
      - name
      - tax_id
    Config:
      type: object
      properties:
        sign_in_channels:
          type: array
          items:
            enum:
            - email
            - phone
            type: string
            description: |-
              * `email` - email
              * `phone` - phone
            x-spec-enum-id: 204486a925de9121
        privacy_policy_version:
          type: string
        company:
          $ref: '#/components/schemas/Company'
      required:
      - company
      - privacy_policy_version
      - sign_in_channels
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          enum:
          - validation_error
          - client_error
          - server_error
          type: string
          description: |-
            * `validation_error` - validation_error
            * `client_error` - client_error
            * `server_error` - server_error
          x-spec-enum-id: a236345986c6c06b
        errors:
          type: array
          items:
            $ref: '#/components/schemas/Error'
      required:
      - errors
      - type
    LanguageRequest:
      type: object
      properties:
        language:
          enum:
          - es
          - en
          type: string
          description: |-
            * `es` - Spanish
            * `en` - English
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
    Partner:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - lender
          - dealer
          type: string
          description: |-
            * `lender` - Lender
            * `dealer` - Dealer
          x-spec-enum-id: 1217813508ec9034
        name:
          type: string
          maxLength: 80
        is_active:
          type: boolean
      required:
      - id
      - kind
      - name
    ProfileRequest:
      type: object
      properties:
        full_name:
          type: string
          minLength: 3
          maxLength: 120
        id_type:
          enum:
          - CC
          - CE
          - PAS
          type: string
          description: |-
            * `CC` - Cédula de ciudadanía
            * `CE` - Cédula de extranjería
            * `PAS` - Passport
          x-spec-enum-id: 4a1e0235046d8820
        id_number:
          type: string
          minLength: 1
          maxLength: 32
        city_id:
          type: integer
        unverified_phone:
          type: string
          maxLength: 32
        privacy_accepted:
          type: boolean
      required:
      - city_id
      - full_name
      - id_number
      - id_type
      - privacy_accepted
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    User:
      type: object
      description: The signed-in user's own account.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          enum:
          - user
          - dealer
          - advisor
          - operator
          type: string
          description: |-
            * `user` - User
            * `dealer` - Dealer
            * `advisor` - Advisor
            * `operator` - Operator
          x-spec-enum-id: a0332e2ced791244
        partner:
          allOf:
          - $ref: '#/components/schemas/Partner'
          nullable: true
        email:
          type: string
        phone:
          type: string
          description: Verified, in E.164.
          maxLength: 16
        unverified_phone:
          type: string
          description: Never signs in.
          maxLength: 16
        full_name:
          type: string
          maxLength: 120
        id_type:
          enum:
          - CC
          - CE
          - PAS
          - ''
          type: string
          description: |-
            * `CC` - Cédula de ciudadanía
            * `CE` - Cédula de extranjería
            * `PAS` - Passport
          x-spec-enum-id: 4a1e0235046d8820
        id_number:
          type: string
          maxLength: 20
        city:
          allOf:
          - $ref: '#/components/schemas/City'
          nullable: true
        language:
          enum:
          - es
          - en
          type: string
          description: |-
            * `es` - Spanish
            * `en` - English
          x-spec-enum-id: f56e3ed2041f7ece
        is_profile_complete:
          type: boolean
          readOnly: true
        suspended_at:
          type: string
          format: date-time
          nullable: true
        suspension_reason:
          type: string
          maxLength: 500
      required:
      - city
      - email
      - id
      - is_profile_complete
      - partner
      - role
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
