openapi: 3.0.3
info:
  title: Trato API
  version: 1.0.0
paths:
  /advisor/lender-responses:
    get:
      operationId: advisor_lender_responses_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      - in: query
        name: status
        schema:
          enum:
          - sent
          - reviewing
          - needsInfo
          - approved
          - rejected
          - chosen
          type: string
          x-spec-enum-id: a84f66af8cd97dec
          minLength: 1
        description: |-
          * `sent` - sent
          * `reviewing` - reviewing
          * `needsInfo` - needsInfo
          * `approved` - approved
          * `rejected` - rejected
          * `chosen` - chosen
      tags:
      - advisor
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAdvisorQueueRowList'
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
  /advisor/lender-responses/counts:
    get:
      operationId: advisor_lender_responses_counts_retrieve
      tags:
      - advisor
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdvisorQueueCounts'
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
  /bids/{bid_id}/accept:
    post:
      operationId: bids_accept_create
      parameters:
      - in: path
        name: bid_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bids
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Introduction'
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
  /bids/{bid_id}/decline:
    post:
      operationId: bids_decline_create
      description: Decline all of that bidder's open bids on the listing.
      parameters:
      - in: path
        name: bid_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bids
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bid'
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
  /bids/{bid_id}/withdraw:
    post:
      operationId: bids_withdraw_create
      description: Withdraw all of the user's open bids on that bid's listing.
      parameters:
      - in: path
        name: bid_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bids
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnBid'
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
  /catalog/cities:
    get:
      operationId: catalog_cities_list
      description: At most 50 cities, main ones first. With no match, each department's
        "other" entry.
      parameters:
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - catalog
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCityList'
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
  /catalog/makes:
    get:
      operationId: catalog_makes_list
      parameters:
      - in: query
        name: vehicle_type
        schema:
          enum:
          - car
          - motorcycle
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          minLength: 1
        description: |-
          * `car` - Car
          * `motorcycle` - Motorcycle
      tags:
      - catalog
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMakeList'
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
  /catalog/models:
    get:
      operationId: catalog_models_list
      parameters:
      - in: query
        name: make_id
        schema:
          type: integer
          maximum: 9223372036854775807
          minimum: 1
          format: int64
        required: true
      - in: query
        name: vehicle_type
        schema:
          enum:
          - car
          - motorcycle
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          minLength: 1
        description: |-
          * `car` - Car
          * `motorcycle` - Motorcycle
      tags:
      - catalog
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVehicleModelList'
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
  /catalog/regulatory-rates:
    get:
      operationId: catalog_regulatory_rates_list
      description: The regulatory rates in force today.
      tags:
      - catalog
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRegulatoryRateList'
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
  /consignments/{consignment_id}/cancel:
    post:
      operationId: consignments_cancel_create
      parameters:
      - in: path
        name: consignment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consignments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consignment'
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
  /credit/applications:
    get:
      operationId: credit_applications_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - credit
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCreditApplicationList'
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
    post:
      operationId: credit_applications_create
      tags:
      - credit
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreditApplicationInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreditApplication'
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
  /credit/applications/{application_id}:
    get:
      operationId: credit_applications_retrieve
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - credit
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreditApplication'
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
  /credit/applications/{application_id}/cancel:
    post:
      operationId: credit_applications_cancel_create
      description: Revoke consent. A suspended account may do so too.
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - credit
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreditApplication'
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
  /credit/lenders:
    get:
      operationId: credit_lenders_list
      description: Every active lender in one page, because the consent text names
        them all.
      tags:
      - credit
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLenderList'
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
  /dealer-offers/{offer_id}/choose:
    post:
      operationId: dealer_offers_choose_create
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dealer-offers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Introduction'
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
  /dealer-offers/{offer_id}/withdraw:
    post:
      operationId: dealer_offers_withdraw_create
      parameters:
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dealer-offers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealerOffer'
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
  /dealer/listings:
    get:
      operationId: dealer_listings_list
      description: Opted-in listings, with the filters and orderings of `GET /listings`.
      parameters:
      - in: query
        name: city_id
        schema:
          type: integer
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: make_id
        schema:
          type: integer
      - in: query
        name: model_id
        schema:
          type: integer
      - in: query
        name: ordering
        schema:
          type: string
          enum:
          - -asking_price
          - -km
          - -published_at
          - -year
          - asking_price
          - km
          - published_at
          - year
        description: |-
          * `published_at` - published_at
          * `-published_at` - -published_at
          * `asking_price` - asking_price
          * `-asking_price` - -asking_price
          * `year` - year
          * `-year` - -year
          * `km` - km
          * `-km` - -km
      - in: query
        name: price_max
        schema:
          type: integer
      - in: query
        name: price_min
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: vehicle_type
        schema:
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          enum:
          - car
          - motorcycle
        description: |-
          From model.

          * `car` - Car
          * `motorcycle` - Motorcycle
      - in: query
        name: year_max
        schema:
          type: integer
      - in: query
        name: year_min
        schema:
          type: integer
      tags:
      - dealer
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDealerListingList'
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
  /dealer/offers:
    get:
      operationId: dealer_offers_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - open
          - chosen
          - expired
          type: string
          x-spec-enum-id: 8e2f8adc94d25cb4
          minLength: 1
        description: |-
          * `open` - Open
          * `chosen` - Chosen
          * `expired` - Expired
      tags:
      - dealer
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFirmOfferList'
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
  /dealer/open-listings:
    get:
      operationId: dealer_open_listings_list
      description: The listings among `id` on which the dealer can offer. The others
        are left out.
      parameters:
      - in: query
        name: id
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
          minItems: 1
        required: true
      tags:
      - dealer
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOpenListingList'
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
  /documents:
    get:
      operationId: documents_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDocumentSetList'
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
    post:
      operationId: documents_create
      description: Store a private copy. A repeated `id` replaces it only with a later
        `generated_at`.
      tags:
      - documents
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/DocumentUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentSet'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentSet'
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
  /documents/{document_set_id}:
    delete:
      operationId: documents_destroy
      parameters:
      - in: path
        name: document_set_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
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
  /documents/{document_set_id}/files/{kind}:
    get:
      operationId: documents_files_retrieve
      parameters:
      - in: path
        name: document_set_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: kind
        schema:
          type: string
          enum:
          - mandate_contract
          - sale_contract
          - transfer_form
        required: true
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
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
  /introductions:
    get:
      operationId: introductions_list
      description: The introductions in which the user is the seller or the buyer.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - introductions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIntroductionList'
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
  /introductions/{introduction_id}:
    get:
      operationId: introductions_retrieve
      parameters:
      - in: path
        name: introduction_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - introductions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Introduction'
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
  /introductions/{introduction_id}/checklist:
    post:
      operationId: introductions_checklist_create
      description: Mark or unmark one step of the closing checklist.
      parameters:
      - in: path
        name: introduction_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - introductions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StepCompletionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Introduction'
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
  /introductions/{introduction_id}/close:
    post:
      operationId: introductions_close_create
      description: Close the sale, which sets the listing `sold`. For the seller or
        the operator.
      parameters:
      - in: path
        name: introduction_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - introductions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Introduction'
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
  /introductions/{introduction_id}/contacted:
    post:
      operationId: introductions_contacted_create
      parameters:
      - in: path
        name: introduction_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - introductions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Introduction'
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
  /introductions/{introduction_id}/fail:
    post:
      operationId: introductions_fail_create
      parameters:
      - in: path
        name: introduction_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - introductions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Introduction'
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
  /introductions/{introduction_id}/id-number-sharing:
    put:
      operationId: introductions_id_number_sharing_update
      parameters:
      - in: path
        name: introduction_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - introductions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdNumberSharingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Introduction'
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
  /lender-responses/{response_id}:
    get:
      operationId: lender_responses_retrieve
      parameters:
      - in: path
        name: response_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lender-responses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdvisorResponse'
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
      operationId: lender_responses_update
      parameters:
      - in: path
        name: response_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lender-responses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LenderAnswerRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdvisorResponse'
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
  /lender-responses/{response_id}/choose:
    post:
      operationId: lender_responses_choose_create
      parameters:
      - in: path
        name: response_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lender-responses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreditApplication'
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
  /lender-responses/{response_id}/reply:
    post:
      operationId: lender_responses_reply_create
      parameters:
      - in: path
        name: response_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lender-responses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApplicantReplyInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreditApplication'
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
  /listings:
    get:
      operationId: listings_list
      description: Active listings, showroom vehicles included, newest first unless
        `ordering` is given.
      parameters:
      - in: query
        name: city_id
        schema:
          type: integer
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: make_id
        schema:
          type: integer
      - in: query
        name: model_id
        schema:
          type: integer
      - in: query
        name: ordering
        schema:
          type: string
          enum:
          - -asking_price
          - -km
          - -published_at
          - -year
          - asking_price
          - km
          - published_at
          - year
        description: |-
          * `published_at` - published_at
          * `-published_at` - -published_at
          * `asking_price` - asking_price
          * `-asking_price` - -asking_price
          * `year` - year
          * `-year` - -year
          * `km` - km
          * `-km` - -km
      - in: query
        name: price_max
        schema:
          type: integer
      - in: query
        name: price_min
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: vehicle_type
        schema:
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          enum:
          - car
          - motorcycle
        description: |-
          From model.

          * `car` - Car
          * `motorcycle` - Motorcycle
      - in: query
        name: year_max
        schema:
          type: integer
      - in: query
        name: year_min
        schema:
          type: integer
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListingCardList'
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
    post:
      operationId: listings_create
      description: Active listings, showroom vehicles included, newest first unless
        `ordering` is given.
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingCreationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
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
  /listings/{listing_id}:
    get:
      operationId: listings_retrieve
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingDetail'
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
  /listings/{listing_id}/bids:
    get:
      operationId: listings_bids_list
      description: 'The seller''s inbox: one row per bidder, highest first.'
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBidList'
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
    post:
      operationId: listings_bids_create
      description: 'The seller''s inbox: one row per bidder, highest first.'
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BidAmountRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnBid'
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
  /listings/{listing_id}/consignment:
    get:
      operationId: listings_consignment_retrieve
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsignmentOverview'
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
    post:
      operationId: listings_consignment_create
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consignment'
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
  /listings/{listing_id}/dealer-offers:
    get:
      operationId: listings_dealer_offers_list
      description: The seller lists the offers; a dealer submits one.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReceivedDealerOfferList'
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
    post:
      operationId: listings_dealer_offers_create
      description: The seller lists the offers; a dealer submits one.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DealerOfferTermsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealerOffer'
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
  /listings/{listing_id}/dealer-opt-in:
    get:
      operationId: listings_dealer_opt_in_retrieve
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealerOptIn'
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
      operationId: listings_dealer_opt_in_update
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealerOptIn'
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
    delete:
      operationId: listings_dealer_opt_in_destroy
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealerOptIn'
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
  /listings/{listing_id}/inquiries:
    post:
      operationId: listings_inquiries_create
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InquiryMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inquiry'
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
  /listings/{listing_id}/questions:
    get:
      operationId: listings_questions_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQuestionList'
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
    post:
      operationId: listings_questions_create
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionTextRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Question'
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
  /listings/{listing_id}/reopen:
    post:
      operationId: listings_reopen_create
      description: Put a listing whose introduction failed back on sale.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehicleSummary'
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
  /listings/{listing_id}/reports:
    post:
      operationId: listings_reports_create
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingReportRequest'
        required: true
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
    delete:
      operationId: me_destroy
      description: GET and PUT of /me. `trato.account_deletion` adds DELETE and routes
        the path.
      tags:
      - me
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
  /me/bids:
    get:
      operationId: me_bids_list
      description: 'One bid per listing: the user''s newest, or the accepted one.'
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOwnBidList'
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
  /me/favourites:
    get:
      operationId: me_favourites_list
      description: The user's favourites, last saved first. Paused and withdrawn listings
        are omitted.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListingCardList'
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
  /me/favourites/{listing_id}:
    put:
      operationId: me_favourites_update
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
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
    delete:
      operationId: me_favourites_destroy
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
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
  /me/inquiries:
    get:
      operationId: me_inquiries_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInquiryList'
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
  /me/listings:
    get:
      operationId: me_listings_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOwnListingList'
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
  /me/listings/{listing_id}:
    get:
      operationId: me_listings_retrieve
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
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
      operationId: me_listings_update
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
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
    delete:
      operationId: me_listings_destroy
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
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
  /me/listings/{listing_id}/pause:
    post:
      operationId: me_listings_pause_create
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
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
  /me/listings/{listing_id}/resume:
    post:
      operationId: me_listings_resume_create
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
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
  /me/notification-settings:
    get:
      operationId: me_notification_settings_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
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
      operationId: me_notification_settings_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSettingsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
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
  /me/notifications:
    get:
      operationId: me_notifications_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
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
  /me/notifications/{notification_id}/read:
    post:
      operationId: me_notifications_read_create
      parameters:
      - in: path
        name: notification_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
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
  /me/notifications/read-all:
    post:
      operationId: me_notifications_read_all_create
      tags:
      - me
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
  /me/notifications/summary:
    get:
      operationId: me_notifications_summary_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadSummary'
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
  /me/partner-application:
    get:
      operationId: me_partner_application_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LatestPartnerApplication'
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
    post:
      operationId: me_partner_application_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PartnerApplicationFormRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PartnerApplication'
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
  /operator/account-lookup:
    post:
      operationId: operator_account_lookup_create
      description: 'Find an account. It changes nothing: POST keeps the contact out
        of URLs and logs.'
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountContactRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountLookup'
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
  /operator/catalog/makes:
    get:
      operationId: operator_catalog_makes_list
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorMakeList'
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
    post:
      operationId: operator_catalog_makes_create
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MakeInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorMake'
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
  /operator/catalog/makes/{make_id}:
    put:
      operationId: operator_catalog_makes_update
      parameters:
      - in: path
        name: make_id
        schema:
          type: integer
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MakeInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorMake'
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
  /operator/catalog/models:
    get:
      operationId: operator_catalog_models_list
      parameters:
      - in: query
        name: make_id
        schema:
          type: integer
          maximum: 9223372036854775807
          minimum: 1
          format: int64
        required: true
      - in: query
        name: vehicle_type
        schema:
          enum:
          - car
          - motorcycle
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          minLength: 1
        description: |-
          * `car` - Car
          * `motorcycle` - Motorcycle
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorVehicleModelList'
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
    post:
      operationId: operator_catalog_models_create
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleModelCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorVehicleModel'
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
  /operator/catalog/models/{model_id}:
    put:
      operationId: operator_catalog_models_update
      parameters:
      - in: path
        name: model_id
        schema:
          type: integer
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleModelUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorVehicleModel'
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
  /operator/consignments:
    get:
      operationId: operator_consignments_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - requested
          - approved
          - rejected
          - cancelled
          - sold
          type: string
          x-spec-enum-id: 0e8212e8a1569801
          default: requested
          minLength: 1
        description: |-
          * `requested` - Requested
          * `approved` - Approved
          * `rejected` - Rejected
          * `cancelled` - Cancelled
          * `sold` - Sold
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorConsignmentList'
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
  /operator/consignments/{consignment_id}/approve:
    post:
      operationId: operator_consignments_approve_create
      parameters:
      - in: path
        name: consignment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consignment'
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
  /operator/consignments/{consignment_id}/close:
    post:
      operationId: operator_consignments_close_create
      parameters:
      - in: path
        name: consignment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsignmentSaleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consignment'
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
  /operator/consignments/{consignment_id}/position:
    put:
      operationId: operator_consignments_position_update
      parameters:
      - in: path
        name: consignment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShowroomPositionRequest'
        required: true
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
  /operator/consignments/{consignment_id}/reject:
    post:
      operationId: operator_consignments_reject_create
      parameters:
      - in: path
        name: consignment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsignmentNoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consignment'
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
  /operator/consignments/{consignment_id}/remove:
    post:
      operationId: operator_consignments_remove_create
      parameters:
      - in: path
        name: consignment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsignmentNoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consignment'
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
  /operator/inquiries:
    get:
      operationId: operator_inquiries_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_answered
        schema:
          type: boolean
          default: false
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorInquiryList'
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
  /operator/inquiries/{inquiry_id}/answer:
    post:
      operationId: operator_inquiries_answer_create
      parameters:
      - in: path
        name: inquiry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InquiryAnswerRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorInquiry'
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
  /operator/introductions:
    get:
      operationId: operator_introductions_list
      description: Every introduction with one status. The operator acts through /introductions/{id}.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - pending
          - contacted
          - closed
          - failed
          type: string
          x-spec-enum-id: 71431ea2fb6e62bc
          minLength: 1
        description: |-
          * `pending` - Pending
          * `contacted` - Contacted
          * `closed` - Closed
          * `failed` - Failed
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIntroductionList'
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
  /operator/lender-deliveries:
    get:
      operationId: operator_lender_deliveries_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLenderDeliveryList'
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
  /operator/partner-applications:
    get:
      operationId: operator_partner_applications_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
          default: pending
          minLength: 1
        description: |-
          * `pending` - Pending
          * `approved` - Approved
          * `rejected` - Rejected
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorPartnerApplicationList'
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
  /operator/partner-applications/{application_id}:
    get:
      operationId: operator_partner_applications_retrieve
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorPartnerApplication'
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
  /operator/partner-applications/{application_id}/approve:
    post:
      operationId: operator_partner_applications_approve_create
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorPartnerApplication'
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
  /operator/partner-applications/{application_id}/reject:
    post:
      operationId: operator_partner_applications_reject_create
      parameters:
      - in: path
        name: application_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionReasonRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorPartnerApplication'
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
  /operator/partners:
    get:
      operationId: operator_partners_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorPartnerList'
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
  /operator/partners/{partner_id}:
    get:
      operationId: operator_partners_retrieve
      parameters:
      - in: path
        name: partner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorPartnerDetail'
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
  /operator/partners/{partner_id}/deactivate:
    post:
      operationId: operator_partners_deactivate_create
      parameters:
      - in: path
        name: partner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorPartnerDetail'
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
  /operator/partners/{partner_id}/reactivate:
    post:
      operationId: operator_partners_reactivate_create
      parameters:
      - in: path
        name: partner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorPartnerDetail'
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
  /operator/partners/{partner_id}/staff:
    post:
      operationId: operator_partners_staff_create
      parameters:
      - in: path
        name: partner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffContactRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorPartnerDetail'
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
  /operator/partners/{partner_id}/staff/{user_id}:
    delete:
      operationId: operator_partners_staff_destroy
      parameters:
      - in: path
        name: partner_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorPartnerDetail'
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
  /operator/price-references:
    get:
      operationId: operator_price_references_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: model_id
        schema:
          type: integer
          maximum: 9223372036854775807
          minimum: 1
          format: int64
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorPriceList'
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
    post:
      operationId: operator_price_references_create
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OperatorPriceCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorPrice'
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
  /operator/price-references/{reference_id}:
    put:
      operationId: operator_price_references_update
      parameters:
      - in: path
        name: reference_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OperatorPriceUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorPrice'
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
    delete:
      operationId: operator_price_references_destroy
      parameters:
      - in: path
        name: reference_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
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
  /operator/regulatory-rates:
    get:
      operationId: operator_regulatory_rates_list
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorRateList'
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
    post:
      operationId: operator_regulatory_rates_create
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RateInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorRate'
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
  /operator/regulatory-rates/{rate_id}:
    put:
      operationId: operator_regulatory_rates_update
      parameters:
      - in: path
        name: rate_id
        schema:
          type: integer
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RateInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorRate'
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
    delete:
      operationId: operator_regulatory_rates_destroy
      parameters:
      - in: path
        name: rate_id
        schema:
          type: integer
        required: true
      tags:
      - operator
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
  /operator/reports:
    get:
      operationId: operator_reports_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_resolved
        schema:
          type: boolean
          default: false
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReportList'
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
  /operator/reports/{report_id}:
    get:
      operationId: operator_reports_retrieve
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportDetail'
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
  /operator/reports/{report_id}/dismiss:
    post:
      operationId: operator_reports_dismiss_create
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionReasonRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportDetail'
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
  /operator/reports/{report_id}/suspend-seller:
    post:
      operationId: operator_reports_suspend_seller_create
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionReasonRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportDetail'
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
  /operator/reports/{report_id}/take-down:
    post:
      operationId: operator_reports_take_down_create
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionReasonRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportDetail'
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
  /operator/summary:
    get:
      operationId: operator_summary_retrieve
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorSummary'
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
  /operator/suspensions:
    get:
      operationId: operator_suspensions_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - operator
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOperatorAccountList'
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
  /operator/suspensions/{user_id}:
    put:
      operationId: operator_suspensions_update
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionReasonRequest'
        required: true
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
    delete:
      operationId: operator_suspensions_destroy
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - operator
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
  /photos:
    post:
      operationId: photos_create
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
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
  /plate-availability:
    get:
      operationId: plate_availability_retrieve
      parameters:
      - in: query
        name: plate
        schema:
          type: string
          minLength: 1
          maxLength: 16
        required: true
      tags:
      - plate-availability
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlateAvailability'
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
  /plate-claims:
    post:
      operationId: plate_claims_create
      description: Claim a plate that someone else listed. The response reveals nothing
        of that listing.
      tags:
      - plate-claims
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlateClaimRequest'
        required: true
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
  /price-reference:
    get:
      operationId: price_reference_retrieve
      parameters:
      - in: query
        name: accident_count
        schema:
          type: integer
          maximum: 99
          minimum: 0
          default: 0
      - in: query
        name: km
        schema:
          type: integer
          maximum: 2000000
          minimum: 0
          default: 0
      - in: query
        name: make
        schema:
          type: string
          minLength: 1
          maxLength: 60
        required: true
      - in: query
        name: model
        schema:
          type: string
          minLength: 1
          maxLength: 60
        required: true
      - in: query
        name: owner_count
        schema:
          type: integer
          maximum: 99
          minimum: 1
          default: 1
      - in: query
        name: year
        schema:
          type: integer
        required: true
      tags:
      - price-reference
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceGuide'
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
  /questions/{question_id}/answer:
    put:
      operationId: questions_answer_update
      parameters:
      - in: path
        name: question_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - questions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionAnswerRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Question'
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
  /showroom:
    get:
      operationId: showroom_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - showroom
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShowroomEntryList'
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
components:
  schemas:
    AccountActivity:
      type: object
      description: What a suspension would end.
      properties:
        listings:
          type: integer
        bids:
          type: integer
          description: Listings on which the account has an open bid.
        introductions:
          type: integer
        questions:
          type: integer
          description: Unanswered.
      required:
      - bids
      - introductions
      - listings
      - questions
    AccountContactRequest:
      type: object
      properties:
        contact:
          type: string
          minLength: 1
          description: The email or phone that the account signs in with.
          maxLength: 254
      required:
      - contact
    AccountDetail:
      type: object
      description: An account as the operator sees it. With the ID number, RUNT shows
        who owns a plate.
      properties:
        full_name:
          type: string
        phone:
          type: string
        email:
          type: string
        id:
          type: string
          format: uuid
        id_type:
          type: string
        id_number:
          type: string
        created_at:
          type: string
          format: date-time
        suspended_at:
          type: string
          format: date-time
          nullable: true
        suspension_reason:
          type: string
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
        partner_name:
          type: string
          nullable: true
        open_counts:
          allOf:
          - $ref: '#/components/schemas/AccountActivity'
          readOnly: true
      required:
      - created_at
      - email
      - full_name
      - id
      - id_number
      - id_type
      - open_counts
      - partner_name
      - phone
      - role
      - suspended_at
      - suspension_reason
    AccountLookup:
      type: object
      properties:
        account:
          allOf:
          - $ref: '#/components/schemas/AccountDetail'
          nullable: true
      required:
      - account
    AdvisorApplication:
      type: object
      properties:
        status:
          enum:
          - open
          - answered
          - chosen
          - expired
          - cancelled
          type: string
          description: |-
            * `open` - Open
            * `answered` - Every active lender has approved or rejected
            * `chosen` - The applicant chose an approval
            * `expired` - Expired
            * `cancelled` - Cancelled
          x-spec-enum-id: a1d32375181977b8
        full_name:
          type: string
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
          maxLength: 20
        amount:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        term_months:
          type: integer
          maximum: 32767
          minimum: 0
        monthly_income:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        monthly_debts:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        phone:
          type: string
        email:
          type: string
        city:
          $ref: '#/components/schemas/City'
        vehicle_price:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        down_payment:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        employment:
          enum:
          - employee
          - selfEmployed
          - pensioner
          - other
          type: string
          description: |-
            * `employee` - Employee
            * `selfEmployed` - Self Employed
            * `pensioner` - Pensioner
            * `other` - Other
          x-spec-enum-id: 67557161cc3842e8
        consent_at:
          type: string
          format: date-time
        credit_bureau_consent:
          type: boolean
      required:
      - amount
      - city
      - consent_at
      - credit_bureau_consent
      - down_payment
      - email
      - employment
      - full_name
      - id_number
      - id_type
      - monthly_debts
      - monthly_income
      - phone
      - term_months
      - vehicle_price
    AdvisorApplicationSummary:
      type: object
      properties:
        status:
          enum:
          - open
          - answered
          - chosen
          - expired
          - cancelled
          type: string
          description: |-
            * `open` - Open
            * `answered` - Every active lender has approved or rejected
            * `chosen` - The applicant chose an approval
            * `expired` - Expired
            * `cancelled` - Cancelled
          x-spec-enum-id: a1d32375181977b8
        full_name:
          type: string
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
          maxLength: 20
        amount:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        term_months:
          type: integer
          maximum: 32767
          minimum: 0
        monthly_income:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        monthly_debts:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - amount
      - full_name
      - id_number
      - id_type
      - monthly_debts
      - monthly_income
      - term_months
    AdvisorQueueCounts:
      type: object
      properties:
        sent:
          type: integer
        reviewing:
          type: integer
        needsInfo:
          type: integer
        approved:
          type: integer
        rejected:
          type: integer
        chosen:
          type: integer
      required:
      - approved
      - chosen
      - needsInfo
      - rejected
      - reviewing
      - sent
    AdvisorQueueRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - sent
          - reviewing
          - needsInfo
          - approved
          - rejected
          type: string
          description: |-
            * `sent` - Sent
            * `reviewing` - Reviewing
            * `needsInfo` - Needs Info
            * `approved` - Approved
            * `rejected` - Rejected
          x-spec-enum-id: d3d145c8650857c5
        is_chosen:
          type: boolean
          default: false
        advisor:
          allOf:
          - $ref: '#/components/schemas/AssignedAdvisor'
          nullable: true
        application:
          $ref: '#/components/schemas/AdvisorApplicationSummary'
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - advisor
      - application
      - created_at
      - id
    AdvisorResponse:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - sent
          - reviewing
          - needsInfo
          - approved
          - rejected
          type: string
          description: |-
            * `sent` - Sent
            * `reviewing` - Reviewing
            * `needsInfo` - Needs Info
            * `approved` - Approved
            * `rejected` - Rejected
          x-spec-enum-id: d3d145c8650857c5
        is_chosen:
          type: boolean
          default: false
        advisor:
          allOf:
          - $ref: '#/components/schemas/AssignedAdvisor'
          nullable: true
        application:
          $ref: '#/components/schemas/AdvisorApplication'
        created_at:
          type: string
          format: date-time
          readOnly: true
        message:
          type: string
        approved_amount:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
          nullable: true
        approved_monthly_rate:
          type: number
          format: double
          maximum: 5
          minimum: 0
          nullable: true
        approved_term_months:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        replies:
          type: array
          items:
            $ref: '#/components/schemas/ApplicantReply'
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
        updated_at:
          type: string
          format: date-time
      required:
      - advisor
      - application
      - approved_monthly_rate
      - created_at
      - id
      - replies
    ApplicantReply:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        question:
          type: string
        text:
          type: string
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - question
      - text
    ApplicantReplyInputRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - text
    AssignedAdvisor:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        full_name:
          type: string
          maxLength: 120
      required:
      - id
    BandPrices:
      type: object
      properties:
        fast:
          type: integer
        balanced:
          type: integer
        patient:
          type: integer
      required:
      - balanced
      - fast
      - patient
    Bid:
      type: object
      description: A bid with no identity. The introduction fields are null unless
        it was accepted.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        bidder_number:
          type: integer
          readOnly: true
        amount:
          type: integer
          readOnly: true
        status:
          enum:
          - active
          - outbid
          - declined
          - accepted
          - withdrawn
          type: string
          description: |-
            * `active` - Active
            * `outbid` - Outbid
            * `declined` - Declined
            * `accepted` - Accepted
            * `withdrawn` - Withdrawn
          x-spec-enum-id: 6dde40ff9bc82e56
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        introduction_id:
          type: string
          format: uuid
          nullable: true
        introduction_status:
          enum:
          - pending
          - contacted
          - closed
          - failed
          - null
          type: string
          description: |-
            * `pending` - Pending
            * `contacted` - Contacted
            * `closed` - Closed
            * `failed` - Failed
          x-spec-enum-id: 71431ea2fb6e62bc
          nullable: true
      required:
      - amount
      - bidder_number
      - created_at
      - id
      - introduction_id
      - introduction_status
      - status
    BidAmountRequest:
      type: object
      properties:
        amount:
          type: integer
          maximum: 100000000000
          minimum: 1
          format: int64
      required:
      - amount
    BidListing:
      type: object
      description: The public facts that identify a listing inside another resource.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          enum:
          - draft
          - active
          - paused
          - offerAccepted
          - sold
          - withdrawn
          type: string
          description: |-
            * `draft` - Draft
            * `active` - Active
            * `paused` - Paused
            * `offerAccepted` - Offer Accepted
            * `sold` - Sold
            * `withdrawn` - Withdrawn
          x-spec-enum-id: abb1008fce533f2c
          readOnly: true
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          readOnly: true
          description: |-
            From model.

            * `car` - Car
            * `motorcycle` - Motorcycle
        km:
          type: integer
          readOnly: true
        city_name:
          type: string
        thumbnail_url:
          type: string
          format: uri
          nullable: true
        asking_price:
          type: integer
          readOnly: true
          nullable: true
        top_bid_amount:
          type: integer
          readOnly: true
        bid_count:
          type: integer
          readOnly: true
          description: Open bids.
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        is_in_showroom:
          type: boolean
          readOnly: true
        min_bid_amount:
          type: integer
          readOnly: true
        max_bid_amount:
          type: integer
          description: 150% of the asking price.
          readOnly: true
      required:
      - asking_price
      - bid_count
      - city_name
      - id
      - is_in_showroom
      - km
      - max_bid_amount
      - min_bid_amount
      - published_at
      - status
      - thumbnail_url
      - title
      - top_bid_amount
      - vehicle_type
    ChecklistItem:
      type: object
      properties:
        step:
          enum:
          - registryCheck
          - inspection
          - policeCheck
          - signing
          - payment
          - transferFiling
          - handover
          - transferRegistration
          type: string
          description: |-
            * `registryCheck` - Registry Check
            * `inspection` - Inspection
            * `policeCheck` - Police Check
            * `signing` - Signing
            * `payment` - Payment
            * `transferFiling` - Transfer Filing
            * `handover` - Handover
            * `transferRegistration` - Transfer Registration
          x-spec-enum-id: 283d4ddcb7b70488
        completed_by:
          enum:
          - seller
          - buyer
          - operator
          - null
          type: string
          description: |-
            * `seller` - Seller
            * `buyer` - Buyer
            * `operator` - Operator
          x-spec-enum-id: 9a4dbc1b62d9df15
          nullable: true
      required:
      - completed_by
      - step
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
    Consignment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - requested
          - approved
          - rejected
          - cancelled
          - sold
          type: string
          description: |-
            * `requested` - Requested
            * `approved` - Approved
            * `rejected` - Rejected
            * `cancelled` - Cancelled
            * `sold` - Sold
          x-spec-enum-id: 0e8212e8a1569801
          readOnly: true
        operator_note:
          type: string
          readOnly: true
        sale_price:
          type: integer
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - operator_note
      - sale_price
      - status
    ConsignmentNoteRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 1
          description: The reason, shown to the seller.
          maxLength: 500
      required:
      - note
    ConsignmentOverview:
      type: object
      properties:
        listing:
          $ref: '#/components/schemas/VehicleSummary'
        is_for_sale:
          type: boolean
        consignment:
          allOf:
          - $ref: '#/components/schemas/Consignment'
          nullable: true
          description: The latest request.
      required:
      - consignment
      - is_for_sale
      - listing
    ConsignmentSaleRequest:
      type: object
      properties:
        sale_price:
          type: integer
          maximum: 100000000000
          minimum: 1
          format: int64
      required:
      - sale_price
    CreditApplication:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - open
          - answered
          - chosen
          - expired
          - cancelled
          type: string
          description: |-
            * `open` - Open
            * `answered` - Every active lender has approved or rejected
            * `chosen` - The applicant chose an approval
            * `expired` - Expired
            * `cancelled` - Cancelled
          x-spec-enum-id: a1d32375181977b8
        vehicle_price:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        down_payment:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        amount:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        term_months:
          type: integer
          maximum: 32767
          minimum: 0
        employment:
          enum:
          - employee
          - selfEmployed
          - pensioner
          - other
          type: string
          description: |-
            * `employee` - Employee
            * `selfEmployed` - Self Employed
            * `pensioner` - Pensioner
            * `other` - Other
          x-spec-enum-id: 67557161cc3842e8
        monthly_income:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        monthly_debts:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        consent_at:
          type: string
          format: date-time
        created_at:
          type: string
          format: date-time
          readOnly: true
        responses:
          type: array
          items:
            $ref: '#/components/schemas/LenderResponse'
      required:
      - amount
      - consent_at
      - created_at
      - down_payment
      - employment
      - id
      - monthly_debts
      - monthly_income
      - responses
      - term_months
      - vehicle_price
    CreditApplicationInputRequest:
      type: object
      properties:
        vehicle_price:
          type: integer
          maximum: 100000000000
          minimum: 1
          format: int64
        down_payment:
          type: integer
          maximum: 100000000000
          minimum: 0
          format: int64
        amount:
          type: integer
          maximum: 500000000
          minimum: 1000000
        term_months:
          type: integer
          maximum: 84
          minimum: 12
        employment:
          enum:
          - employee
          - selfEmployed
          - pensioner
          - other
          type: string
          description: |-
            * `employee` - Employee
            * `selfEmployed` - Self Employed
            * `pensioner` - Pensioner
            * `other` - Other
          x-spec-enum-id: 67557161cc3842e8
        monthly_income:
          type: integer
          maximum: 100000000000
          minimum: 1
          format: int64
        monthly_debts:
          type: integer
          maximum: 100000000000
          minimum: 0
          format: int64
        consent:
          type: boolean
        consent_version:
          enum:
          - 2027-01
          type: string
          description: '* `2027-01` - 2027-01'
          x-spec-enum-id: bb37e58a4de4b447
        lender_ids:
          type: array
          items:
            type: string
            format: uuid
          description: The lenders that the consent text named, from GET /credit/lenders.
          maxItems: 200
        credit_bureau_consent:
          type: boolean
          default: false
      required:
      - amount
      - consent
      - consent_version
      - down_payment
      - employment
      - lender_ids
      - monthly_debts
      - monthly_income
      - term_months
      - vehicle_price
    DealerListing:
      type: object
      description: A row of `list_card_rows`.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          enum:
          - draft
          - active
          - paused
          - offerAccepted
          - sold
          - withdrawn
          type: string
          description: |-
            * `draft` - Draft
            * `active` - Active
            * `paused` - Paused
            * `offerAccepted` - Offer Accepted
            * `sold` - Sold
            * `withdrawn` - Withdrawn
          x-spec-enum-id: abb1008fce533f2c
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          description: |-
            * `car` - Car
            * `motorcycle` - Motorcycle
          x-spec-enum-id: fac7cb88d5fec764
        year:
          type: integer
        km:
          type: integer
        owner_count:
          type: integer
        transmission:
          enum:
          - manual
          - automatic
          type: string
          description: |-
            * `manual` - Manual
            * `automatic` - Automatic
          x-spec-enum-id: f98f7d52f47ed67f
        city_name:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        asking_price:
          type: integer
        price_rating:
          enum:
          - suspicious
          - good
          - fair
          - high
          - null
          type: string
          description: |-
            * `suspicious` - Suspicious
            * `good` - Good
            * `fair` - Fair
            * `high` - High
          x-spec-enum-id: d949db0d2d7976d2
          nullable: true
        top_bid_amount:
          type: integer
          description: 0 when there is no open bid.
        bid_count:
          type: integer
        is_in_showroom:
          type: boolean
        is_favourite:
          type: boolean
        published_at:
          type: string
          format: date-time
        guide_price:
          type: integer
          nullable: true
          description: The balanced price.
        firm_offer:
          allOf:
          - $ref: '#/components/schemas/OpenFirmOffer'
          nullable: true
      required:
      - asking_price
      - bid_count
      - city_name
      - firm_offer
      - guide_price
      - id
      - is_favourite
      - is_in_showroom
      - km
      - owner_count
      - price_rating
      - published_at
      - status
      - thumbnail_url
      - title
      - top_bid_amount
      - transmission
      - vehicle_type
      - year
    DealerOffer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
        valid_until:
          type: string
          format: date
        status:
          enum:
          - open
          - chosen
          - expired
          type: string
          description: |-
            * `open` - Open
            * `chosen` - Chosen
            * `expired` - Expired
          x-spec-enum-id: 8e2f8adc94d25cb4
        is_withdrawn:
          type: boolean
          description: True only with status expired.
        created_at:
          type: string
          format: date-time
      required:
      - amount
      - created_at
      - id
      - is_withdrawn
      - status
      - valid_until
    DealerOfferTermsRequest:
      type: object
      properties:
        amount:
          type: integer
          maximum: 100000000000
          minimum: 1
          format: int64
        valid_until:
          type: string
          format: date
      required:
      - amount
      - valid_until
    DealerOptIn:
      type: object
      properties:
        listing:
          $ref: '#/components/schemas/VehicleSummary'
        is_enabled:
          type: boolean
        is_eligible:
          type: boolean
        is_for_sale:
          type: boolean
        is_in_showroom:
          type: boolean
        available_at:
          type: string
          format: date-time
          nullable: true
      required:
      - available_at
      - is_eligible
      - is_enabled
      - is_for_sale
      - is_in_showroom
      - listing
    DecisionReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          description: Shown to the user.
          maxLength: 500
      required:
      - reason
    DocumentAgent:
      type: object
      properties:
        role:
          enum:
          - buyer
          - seller
          - thirdParty
          type: string
          description: |-
            * `buyer` - buyer
            * `seller` - seller
            * `thirdParty` - thirdParty
          x-spec-enum-id: fd4ceed9f57b7795
        person:
          $ref: '#/components/schemas/DocumentPerson'
      required:
      - role
    DocumentAgentRequest:
      type: object
      properties:
        role:
          enum:
          - buyer
          - seller
          - thirdParty
          type: string
          description: |-
            * `buyer` - buyer
            * `seller` - seller
            * `thirdParty` - thirdParty
          x-spec-enum-id: fd4ceed9f57b7795
        person:
          $ref: '#/components/schemas/DocumentPersonRequest'
      required:
      - role
    DocumentDetails:
      type: object
      description: What the three PDFs say, so that another phone can preview and
        correct them.
      properties:
        plate:
          type: string
          pattern: ^[A-Z]{3}[0-9]{2}[0-9A-Z]$
        price:
          type: integer
          maximum: 100000000000
          minimum: 1
          format: int64
        seller:
          $ref: '#/components/schemas/DocumentParty'
        buyer:
          $ref: '#/components/schemas/DocumentParty'
        vehicle:
          $ref: '#/components/schemas/DocumentVehicle'
        terms:
          $ref: '#/components/schemas/DocumentTerms'
        agent:
          $ref: '#/components/schemas/DocumentAgent'
      required:
      - agent
      - buyer
      - plate
      - price
      - seller
      - terms
      - vehicle
    DocumentDetailsRequest:
      type: object
      description: What the three PDFs say, so that another phone can preview and
        correct them.
      properties:
        plate:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}[0-9]{2}[0-9A-Z]$
        price:
          type: integer
          maximum: 100000000000
          minimum: 1
          format: int64
        seller:
          $ref: '#/components/schemas/DocumentPartyRequest'
        buyer:
          $ref: '#/components/schemas/DocumentPartyRequest'
        vehicle:
          $ref: '#/components/schemas/DocumentVehicleRequest'
        terms:
          $ref: '#/components/schemas/DocumentTermsRequest'
        agent:
          $ref: '#/components/schemas/DocumentAgentRequest'
      required:
      - agent
      - buyer
      - plate
      - price
      - seller
      - terms
      - vehicle
    DocumentParty:
      type: object
      description: A person, with name parts, or a company (NIT), with a name and
        a representative.
      properties:
        id_type:
          enum:
          - CC
          - CE
          - PAS
          - NIT
          type: string
          description: |-
            * `CC` - CC
            * `CE` - CE
            * `PAS` - PAS
            * `NIT` - NIT
          x-spec-enum-id: 93535d8f6fd0f247
        id_number:
          type: string
          maxLength: 16
        given_names:
          type: string
          maxLength: 60
        first_surname:
          type: string
          maxLength: 60
        second_surname:
          type: string
          nullable: true
          description: Null for a company or a person with none.
          maxLength: 60
        company_name:
          type: string
          maxLength: 100
        representative:
          $ref: '#/components/schemas/DocumentPerson'
        address:
          type: string
          maxLength: 80
        city:
          type: string
          maxLength: 40
        phone:
          type: string
          pattern: ^\+[0-9]{7,15}$
      required:
      - address
      - city
      - id_number
      - id_type
      - phone
      - second_surname
    DocumentPartyRequest:
      type: object
      description: A person, with name parts, or a company (NIT), with a name and
        a representative.
      properties:
        id_type:
          enum:
          - CC
          - CE
          - PAS
          - NIT
          type: string
          description: |-
            * `CC` - CC
            * `CE` - CE
            * `PAS` - PAS
            * `NIT` - NIT
          x-spec-enum-id: 93535d8f6fd0f247
        id_number:
          type: string
          minLength: 1
          maxLength: 16
        given_names:
          type: string
          minLength: 1
          maxLength: 60
        first_surname:
          type: string
          minLength: 1
          maxLength: 60
        second_surname:
          type: string
          nullable: true
          minLength: 1
          description: Null for a company or a person with none.
          maxLength: 60
        company_name:
          type: string
          minLength: 1
          maxLength: 100
        representative:
          $ref: '#/components/schemas/DocumentPersonRequest'
        address:
          type: string
          minLength: 1
          maxLength: 80
        city:
          type: string
          minLength: 1
          maxLength: 40
        phone:
          type: string
          minLength: 1
          pattern: ^\+[0-9]{7,15}$
      required:
      - address
      - city
      - id_number
      - id_type
      - phone
      - second_surname
    DocumentPerson:
      type: object
      description: A company's legal representative, or a third person who acts as
        agent.
      properties:
        id_type:
          enum:
          - CC
          - CE
          - PAS
          type: string
          description: |-
            * `CC` - CC
            * `CE` - CE
            * `PAS` - PAS
          x-spec-enum-id: 33c2696eadbda4e2
        id_number:
          type: string
          maxLength: 16
        full_name:
          type: string
          maxLength: 80
      required:
      - full_name
      - id_number
      - id_type
    DocumentPersonRequest:
      type: object
      description: A company's legal representative, or a third person who acts as
        agent.
      properties:
        id_type:
          enum:
          - CC
          - CE
          - PAS
          type: string
          description: |-
            * `CC` - CC
            * `CE` - CE
            * `PAS` - PAS
          x-spec-enum-id: 33c2696eadbda4e2
        id_number:
          type: string
          minLength: 1
          maxLength: 16
        full_name:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - full_name
      - id_number
      - id_type
    DocumentSet:
      type: object
      properties:
        id:
          type: string
          format: uuid
        generated_at:
          type: string
          format: date-time
        details:
          $ref: '#/components/schemas/DocumentDetails'
      required:
      - details
      - generated_at
      - id
    DocumentTerms:
      type: object
      properties:
        payment_terms:
          type: string
          maxLength: 300
        km:
          type: integer
          maximum: 2000000
          minimum: 0
        delivery_date:
          type: string
          format: date
        lien:
          enum:
          - none
          - lifted
          - retained
          type: string
          description: |-
            * `none` - none
            * `lifted` - lifted
            * `retained` - retained
          x-spec-enum-id: 784b0213a6af805f
        lien_creditor:
          type: string
          maxLength: 60
        penalty_percent:
          type: integer
          maximum: 50
          minimum: 1
        signing_city:
          type: string
          maxLength: 40
        signing_date:
          type: string
          format: date
      required:
      - delivery_date
      - km
      - lien
      - payment_terms
      - penalty_percent
      - signing_city
      - signing_date
    DocumentTermsRequest:
      type: object
      properties:
        payment_terms:
          type: string
          minLength: 1
          maxLength: 300
        km:
          type: integer
          maximum: 2000000
          minimum: 0
        delivery_date:
          type: string
          format: date
        lien:
          enum:
          - none
          - lifted
          - retained
          type: string
          description: |-
            * `none` - none
            * `lifted` - lifted
            * `retained` - retained
          x-spec-enum-id: 784b0213a6af805f
        lien_creditor:
          type: string
          minLength: 1
          maxLength: 60
        penalty_percent:
          type: integer
          maximum: 50
          minimum: 1
        signing_city:
          type: string
          minLength: 1
          maxLength: 40
        signing_date:
          type: string
          format: date
      required:
      - delivery_date
      - km
      - lien
      - payment_terms
      - penalty_percent
      - signing_city
      - signing_date
    DocumentUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        generated_at:
          type: string
          format: date-time
        details:
          $ref: '#/components/schemas/DocumentDetailsRequest'
        sale_contract:
          type: string
          format: binary
        transfer_form:
          type: string
          format: binary
        mandate_contract:
          type: string
          format: binary
      required:
      - details
      - generated_at
      - id
      - mandate_contract
      - sale_contract
      - transfer_form
    DocumentVehicle:
      type: object
      properties:
        vehicle_class:
          enum:
          - car
          - suv
          - offRoad
          - motorcycle
          - motorTricycle
          - cargoTricycle
          - quad
          - minibus
          - midibus
          - bus
          - truck
          - dumpTruck
          - tractorTruck
          type: string
          description: |-
            * `car` - car
            * `suv` - suv
            * `offRoad` - offRoad
            * `motorcycle` - motorcycle
            * `motorTricycle` - motorTricycle
            * `cargoTricycle` - cargoTricycle
            * `quad` - quad
            * `minibus` - minibus
            * `midibus` - midibus
            * `bus` - bus
            * `truck` - truck
            * `dumpTruck` - dumpTruck
            * `tractorTruck` - tractorTruck
          x-spec-enum-id: 6b1317bd3597ad09
        make:
          type: string
          maxLength: 30
        model:
          type: string
          maxLength: 40
        year:
          type: integer
          maximum: 9999
          minimum: 1970
        color:
          type: string
          maxLength: 40
        fuel:
          enum:
          - gasoline
          - diesel
          - gas
          - hybrid
          - electric
          type: string
          description: |-
            * `gasoline` - gasoline
            * `diesel` - diesel
            * `gas` - gas
            * `hybrid` - hybrid
            * `electric` - electric
          x-spec-enum-id: 922b45bf6ef64df4
        displacement:
          type: integer
          maximum: 30000
          minimum: 0
          description: In cc.
        capacity:
          type: integer
          maximum: 99999
          minimum: 1
          description: Passengers or kg.
        body_type:
          type: string
          maxLength: 40
        service_type:
          enum:
          - private
          - public
          - diplomatic
          - official
          - special
          type: string
          description: |-
            * `private` - private
            * `public` - public
            * `diplomatic` - diplomatic
            * `official` - official
            * `special` - special
          x-spec-enum-id: 4decb7256a90e0d5
        engine_number:
          type: string
          maxLength: 25
        chassis_number:
          type: string
          maxLength: 25
        serial_number:
          type: string
          nullable: true
          maxLength: 25
        vin:
          type: string
          nullable: true
          maxLength: 17
        restamped_parts:
          type: array
          items:
            enum:
            - engine
            - chassis
            - serial
            type: string
            description: |-
              * `engine` - engine
              * `chassis` - chassis
              * `serial` - serial
            x-spec-enum-id: a03df59dce6318f1
          maxItems: 3
        armor:
          enum:
          - none
          - armored
          - removed
          type: string
          description: |-
            * `none` - none
            * `armored` - armored
            * `removed` - removed
          x-spec-enum-id: 7f01d2400aa67943
        registration_city:
          type: string
          maxLength: 40
      required:
      - armor
      - body_type
      - capacity
      - chassis_number
      - color
      - displacement
      - engine_number
      - fuel
      - make
      - model
      - registration_city
      - restamped_parts
      - serial_number
      - service_type
      - vehicle_class
      - vin
      - year
    DocumentVehicleRequest:
      type: object
      properties:
        vehicle_class:
          enum:
          - car
          - suv
          - offRoad
          - motorcycle
          - motorTricycle
          - cargoTricycle
          - quad
          - minibus
          - midibus
          - bus
          - truck
          - dumpTruck
          - tractorTruck
          type: string
          description: |-
            * `car` - car
            * `suv` - suv
            * `offRoad` - offRoad
            * `motorcycle` - motorcycle
            * `motorTricycle` - motorTricycle
            * `cargoTricycle` - cargoTricycle
            * `quad` - quad
            * `minibus` - minibus
            * `midibus` - midibus
            * `bus` - bus
            * `truck` - truck
            * `dumpTruck` - dumpTruck
            * `tractorTruck` - tractorTruck
          x-spec-enum-id: 6b1317bd3597ad09
        make:
          type: string
          minLength: 1
          maxLength: 30
        model:
          type: string
          minLength: 1
          maxLength: 40
        year:
          type: integer
          maximum: 9999
          minimum: 1970
        color:
          type: string
          minLength: 1
          maxLength: 40
        fuel:
          enum:
          - gasoline
          - diesel
          - gas
          - hybrid
          - electric
          type: string
          description: |-
            * `gasoline` - gasoline
            * `diesel` - diesel
            * `gas` - gas
            * `hybrid` - hybrid
            * `electric` - electric
          x-spec-enum-id: 922b45bf6ef64df4
        displacement:
          type: integer
          maximum: 30000
          minimum: 0
          description: In cc.
        capacity:
          type: integer
          maximum: 99999
          minimum: 1
          description: Passengers or kg.
        body_type:
          type: string
          minLength: 1
          maxLength: 40
        service_type:
          enum:
          - private
          - public
          - diplomatic
          - official
          - special
          type: string
          description: |-
            * `private` - private
            * `public` - public
            * `diplomatic` - diplomatic
            * `official` - official
            * `special` - special
          x-spec-enum-id: 4decb7256a90e0d5
        engine_number:
          type: string
          minLength: 1
          maxLength: 25
        chassis_number:
          type: string
          minLength: 1
          maxLength: 25
        serial_number:
          type: string
          nullable: true
          minLength: 1
          maxLength: 25
        vin:
          type: string
          nullable: true
          minLength: 1
          maxLength: 17
        restamped_parts:
          type: array
          items:
            enum:
            - engine
            - chassis
            - serial
            type: string
            description: |-
              * `engine` - engine
              * `chassis` - chassis
              * `serial` - serial
            x-spec-enum-id: a03df59dce6318f1
          maxItems: 3
        armor:
          enum:
          - none
          - armored
          - removed
          type: string
          description: |-
            * `none` - none
            * `armored` - armored
            * `removed` - removed
          x-spec-enum-id: 7f01d2400aa67943
        registration_city:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - armor
      - body_type
      - capacity
      - chassis_number
      - color
      - displacement
      - engine_number
      - fuel
      - make
      - model
      - registration_city
      - restamped_parts
      - serial_number
      - service_type
      - vehicle_class
      - vin
      - year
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
    FirmOffer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
        valid_until:
          type: string
          format: date
        status:
          enum:
          - open
          - chosen
          - expired
          type: string
          description: |-
            * `open` - Open
            * `chosen` - Chosen
            * `expired` - Expired
          x-spec-enum-id: 8e2f8adc94d25cb4
        is_withdrawn:
          type: boolean
          description: True only with status expired.
        created_at:
          type: string
          format: date-time
        listing:
          $ref: '#/components/schemas/VehicleSummary'
        author_name:
          type: string
        introduction_id:
          type: string
          format: uuid
          nullable: true
          description: Only the offer's author is a party to its introduction.
          readOnly: true
      required:
      - amount
      - author_name
      - created_at
      - id
      - introduction_id
      - is_withdrawn
      - listing
      - status
      - valid_until
    IdNumberSharingRequest:
      type: object
      properties:
        is_shared:
          type: boolean
      required:
      - is_shared
    Inquiry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        listing:
          $ref: '#/components/schemas/VehicleSummary'
        message:
          type: string
        answer:
          type: string
        answered_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - answer
      - answered_at
      - created_at
      - id
      - listing
      - message
    InquiryAnswerRequest:
      type: object
      properties:
        answer:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - answer
    InquiryMessageRequest:
      type: object
      properties:
        message:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - message
    Introduction:
      type: object
      description: After a failure, `seller`, `buyer` and `vehicle` are null. A deleted
        party is null.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - pending
          - contacted
          - closed
          - failed
          type: string
          description: |-
            * `pending` - Pending
            * `contacted` - Contacted
            * `closed` - Closed
            * `failed` - Failed
          x-spec-enum-id: 71431ea2fb6e62bc
          readOnly: true
          default: pending
        amount:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        role:
          enum:
          - seller
          - buyer
          - operator
          type: string
          description: |-
            * `seller` - Seller
            * `buyer` - Buyer
            * `operator` - Operator
          x-spec-enum-id: 9a4dbc1b62d9df15
          readOnly: true
        listing:
          $ref: '#/components/schemas/VehicleSummary'
        is_listing_reopenable:
          type: boolean
          readOnly: true
        dealer_name:
          type: string
          nullable: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/IntroductionVehicle'
          nullable: true
          readOnly: true
        seller:
          allOf:
          - $ref: '#/components/schemas/IntroductionParty'
          nullable: true
          readOnly: true
        buyer:
          allOf:
          - $ref: '#/components/schemas/IntroductionParty'
          nullable: true
          readOnly: true
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
          readOnly: true
      required:
      - amount
      - buyer
      - checklist
      - created_at
      - dealer_name
      - id
      - is_listing_reopenable
      - listing
      - role
      - seller
      - status
      - vehicle
    IntroductionParty:
      type: object
      properties:
        full_name:
          type: string
        phone:
          type: string
          description: E.164, or empty.
        email:
          type: string
          description: May be empty.
        city_name:
          type: string
          nullable: true
        shares_id_number:
          type: boolean
        id_type:
          enum:
          - CC
          - CE
          - PAS
          - null
          type: string
          description: |-
            * `CC` - Cédula de ciudadanía
            * `CE` - Cédula de extranjería
            * `PAS` - Passport
          x-spec-enum-id: 4a1e0235046d8820
          nullable: true
        id_number:
          type: string
          nullable: true
          description: Null unless it is the user's own or is shared with them.
      required:
      - city_name
      - email
      - full_name
      - id_number
      - id_type
      - phone
      - shares_id_number
    IntroductionVehicle:
      type: object
      properties:
        plate:
          type: string
          readOnly: true
        make_name:
          type: string
          readOnly: true
          description: Empty when not in the catalog.
        model_name:
          type: string
          readOnly: true
          description: Empty when not in the catalog.
        year:
          type: integer
          readOnly: true
        km:
          type: integer
          readOnly: true
        fuel:
          enum:
          - gasoline
          - diesel
          - gas
          - hybrid
          - electric
          type: string
          description: |-
            * `gasoline` - Gasoline
            * `diesel` - Diesel
            * `gas` - Gas
            * `hybrid` - Hybrid
            * `electric` - Electric
          x-spec-enum-id: 4dc6727e26d632f3
          readOnly: true
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          readOnly: true
          description: |-
            From model.

            * `car` - Car
            * `motorcycle` - Motorcycle
      required:
      - fuel
      - km
      - make_name
      - model_name
      - plate
      - vehicle_type
      - year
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
    LatestPartnerApplication:
      type: object
      properties:
        application:
          allOf:
          - $ref: '#/components/schemas/PartnerApplication'
          nullable: true
      required:
      - application
    Lender:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 80
      required:
      - id
      - name
    LenderAnswerRequest:
      type: object
      properties:
        version:
          type: integer
          maximum: 2147483647
          minimum: 1
        status:
          enum:
          - reviewing
          - needsInfo
          - approved
          - rejected
          type: string
          description: |-
            * `reviewing` - reviewing
            * `needsInfo` - needsInfo
            * `approved` - approved
            * `rejected` - rejected
          x-spec-enum-id: 2ce427c77c6d9bdf
        message:
          type: string
          default: ''
          maxLength: 1000
        approved_amount:
          type: integer
          maximum: 500000000
          minimum: 1000000
        approved_monthly_rate:
          type: number
          format: double
          maximum: 5
          minimum: 0
        approved_term_months:
          type: integer
          maximum: 84
          minimum: 12
      required:
      - status
      - version
    LenderDelivery:
      type: object
      description: An undelivered request. It holds nothing of the applicant or their
        finances.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        lender:
          $ref: '#/components/schemas/Lender'
        has_advisor:
          type: boolean
        attempt_count:
          type: integer
        next_attempt_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - attempt_count
      - created_at
      - has_advisor
      - id
      - lender
      - next_attempt_at
    LenderResponse:
      type: object
      description: A lender's answer, as the applicant sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        lender:
          $ref: '#/components/schemas/Lender'
        status:
          enum:
          - sent
          - reviewing
          - needsInfo
          - approved
          - rejected
          type: string
          description: |-
            * `sent` - Sent
            * `reviewing` - Reviewing
            * `needsInfo` - Needs Info
            * `approved` - Approved
            * `rejected` - Rejected
          x-spec-enum-id: d3d145c8650857c5
        advisor_name:
          type: string
          nullable: true
        advisor_phone:
          type: string
          nullable: true
        advisor_email:
          type: string
          nullable: true
        message:
          type: string
        approved_amount:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
          nullable: true
        approved_monthly_rate:
          type: number
          format: double
          maximum: 5
          minimum: 0
          nullable: true
        approved_term_months:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        can_be_chosen:
          type: boolean
          readOnly: true
        is_chosen:
          type: boolean
        is_withdrawn:
          type: boolean
          description: The lender can no longer read or answer the application.
        replies:
          type: array
          items:
            $ref: '#/components/schemas/ApplicantReply'
        updated_at:
          type: string
          format: date-time
      required:
      - advisor_email
      - advisor_name
      - advisor_phone
      - approved_monthly_rate
      - can_be_chosen
      - id
      - lender
      - replies
    ListingCard:
      type: object
      description: A row of `list_card_rows`.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        status:
          enum:
          - draft
          - active
          - paused
          - offerAccepted
          - sold
          - withdrawn
          type: string
          description: |-
            * `draft` - Draft
            * `active` - Active
            * `paused` - Paused
            * `offerAccepted` - Offer Accepted
            * `sold` - Sold
            * `withdrawn` - Withdrawn
          x-spec-enum-id: abb1008fce533f2c
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          description: |-
            * `car` - Car
            * `motorcycle` - Motorcycle
          x-spec-enum-id: fac7cb88d5fec764
        year:
          type: integer
        km:
          type: integer
        owner_count:
          type: integer
        transmission:
          enum:
          - manual
          - automatic
          type: string
          description: |-
            * `manual` - Manual
            * `automatic` - Automatic
          x-spec-enum-id: f98f7d52f47ed67f
        city_name:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        asking_price:
          type: integer
        price_rating:
          enum:
          - suspicious
          - good
          - fair
          - high
          - null
          type: string
          description: |-
            * `suspicious` - Suspicious
            * `good` - Good
            * `fair` - Fair
            * `high` - High
          x-spec-enum-id: d949db0d2d7976d2
          nullable: true
        top_bid_amount:
          type: integer
          description: 0 when there is no open bid.
        bid_count:
          type: integer
        is_in_showroom:
          type: boolean
        is_favourite:
          type: boolean
        published_at:
          type: string
          format: date-time
      required:
      - asking_price
      - bid_count
      - city_name
      - id
      - is_favourite
      - is_in_showroom
      - km
      - owner_count
      - price_rating
      - published_at
      - status
      - thumbnail_url
      - title
      - top_bid_amount
      - transmission
      - vehicle_type
      - year
    ListingCreationRequest:
      type: object
      properties:
        plate:
          type: string
          minLength: 1
          maxLength: 16
        model_id:
          type: integer
        year:
          type: integer
        km:
          type: integer
          maximum: 2000000
          minimum: 0
        owner_count:
          type: integer
          maximum: 99
          minimum: 1
        accident_count:
          type: integer
          maximum: 99
          minimum: 0
        fuel:
          enum:
          - gasoline
          - diesel
          - gas
          - hybrid
          - electric
          type: string
          description: |-
            * `gasoline` - Gasoline
            * `diesel` - Diesel
            * `gas` - Gas
            * `hybrid` - Hybrid
            * `electric` - Electric
          x-spec-enum-id: 4dc6727e26d632f3
        transmission:
          enum:
          - manual
          - automatic
          type: string
          description: |-
            * `manual` - Manual
            * `automatic` - Automatic
          x-spec-enum-id: f98f7d52f47ed67f
        city_id:
          type: integer
        description:
          type: string
          default: ''
          maxLength: 2000
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
          minItems: 1
        asking_price:
          type: integer
          maximum: 100000000000
          minimum: 100000
          format: int64
          nullable: true
          description: Null saves a draft.
        price_band:
          enum:
          - fast
          - balanced
          - patient
          - custom
          type: string
          description: |-
            * `fast` - Fast
            * `balanced` - Balanced
            * `patient` - Patient
            * `custom` - Custom
          x-spec-enum-id: 8ee40b0bbe43453d
          default: custom
        has_lien:
          type: boolean
          nullable: true
        has_unpaid_fines:
          type: boolean
          nullable: true
        has_unpaid_taxes:
          type: boolean
          nullable: true
        soat_expires_on:
          type: string
          format: date
          nullable: true
        roadworthiness_expires_on:
          type: string
          format: date
          nullable: true
      required:
      - accident_count
      - city_id
      - fuel
      - km
      - model_id
      - owner_count
      - photo_ids
      - plate
      - transmission
      - year
    ListingDetail:
      type: object
      description: A listing from `get_listing_detail`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          enum:
          - draft
          - active
          - paused
          - offerAccepted
          - sold
          - withdrawn
          type: string
          description: |-
            * `draft` - Draft
            * `active` - Active
            * `paused` - Paused
            * `offerAccepted` - Offer Accepted
            * `sold` - Sold
            * `withdrawn` - Withdrawn
          x-spec-enum-id: abb1008fce533f2c
          readOnly: true
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          readOnly: true
          description: |-
            From model.

            * `car` - Car
            * `motorcycle` - Motorcycle
        km:
          type: integer
          readOnly: true
        city_name:
          type: string
        thumbnail_url:
          type: string
          format: uri
          nullable: true
        asking_price:
          type: integer
          readOnly: true
          nullable: true
        top_bid_amount:
          type: integer
          readOnly: true
        bid_count:
          type: integer
          readOnly: true
          description: Open bids.
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        year:
          type: integer
          readOnly: true
        owner_count:
          type: integer
          readOnly: true
        accident_count:
          type: integer
          readOnly: true
        fuel:
          enum:
          - gasoline
          - diesel
          - gas
          - hybrid
          - electric
          type: string
          description: |-
            * `gasoline` - Gasoline
            * `diesel` - Diesel
            * `gas` - Gas
            * `hybrid` - Hybrid
            * `electric` - Electric
          x-spec-enum-id: 4dc6727e26d632f3
          readOnly: true
        transmission:
          enum:
          - manual
          - automatic
          type: string
          description: |-
            * `manual` - Manual
            * `automatic` - Automatic
          x-spec-enum-id: f98f7d52f47ed67f
          readOnly: true
        description:
          type: string
          readOnly: true
        plate_last_digit:
          type: string
          description: A motorcycle's plate ends in a letter, which is skipped.
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PublicPhoto'
        legal_declaration:
          $ref: '#/components/schemas/PublicLegalDeclaration'
        guide_prices:
          allOf:
          - $ref: '#/components/schemas/BandPrices'
          nullable: true
          readOnly: true
        price_rating:
          enum:
          - suspicious
          - good
          - fair
          - high
          - null
          type: string
          description: |-
            * `suspicious` - Suspicious
            * `good` - Good
            * `fair` - Fair
            * `high` - High
          x-spec-enum-id: d949db0d2d7976d2
          nullable: true
          readOnly: true
        min_bid_amount:
          type: integer
          readOnly: true
        max_bid_amount:
          type: integer
          description: 150% of the asking price.
          readOnly: true
        own_bid_amount:
          type: integer
          nullable: true
          description: The viewer's highest open bid.
        is_in_showroom:
          type: boolean
          readOnly: true
        is_owner:
          type: boolean
          readOnly: true
        is_favourite:
          type: boolean
        share_url:
          type: string
          readOnly: true
      required:
      - accident_count
      - asking_price
      - bid_count
      - city_name
      - description
      - fuel
      - guide_prices
      - id
      - is_favourite
      - is_in_showroom
      - is_owner
      - km
      - legal_declaration
      - max_bid_amount
      - min_bid_amount
      - own_bid_amount
      - owner_count
      - photos
      - plate_last_digit
      - price_rating
      - published_at
      - share_url
      - status
      - thumbnail_url
      - title
      - top_bid_amount
      - transmission
      - vehicle_type
      - year
    ListingReportRequest:
      type: object
      properties:
        category:
          enum:
          - fraud
          - wrongInformation
          - unavailable
          - inappropriate
          - other
          type: string
          description: |-
            * `fraud` - fraud
            * `wrongInformation` - wrongInformation
            * `unavailable` - unavailable
            * `inappropriate` - inappropriate
            * `other` - other
          x-spec-enum-id: cd9e22a1be9f4b69
        details:
          type: string
          default: ''
          maxLength: 500
      required:
      - category
    ListingUpdateRequest:
      type: object
      properties:
        plate:
          type: string
          minLength: 1
          maxLength: 16
        model_id:
          type: integer
        year:
          type: integer
        km:
          type: integer
          maximum: 2000000
          minimum: 0
        owner_count:
          type: integer
          maximum: 99
          minimum: 1
        accident_count:
          type: integer
          maximum: 99
          minimum: 0
        fuel:
          enum:
          - gasoline
          - diesel
          - gas
          - hybrid
          - electric
          type: string
          description: |-
            * `gasoline` - Gasoline
            * `diesel` - Diesel
            * `gas` - Gas
            * `hybrid` - Hybrid
            * `electric` - Electric
          x-spec-enum-id: 4dc6727e26d632f3
        transmission:
          enum:
          - manual
          - automatic
          type: string
          description: |-
            * `manual` - Manual
            * `automatic` - Automatic
          x-spec-enum-id: f98f7d52f47ed67f
        city_id:
          type: integer
        description:
          type: string
          default: ''
          maxLength: 2000
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
          minItems: 1
        asking_price:
          type: integer
          maximum: 100000000000
          minimum: 100000
          format: int64
          nullable: true
          description: Null saves a draft.
        price_band:
          enum:
          - fast
          - balanced
          - patient
          - custom
          type: string
          description: |-
            * `fast` - Fast
            * `balanced` - Balanced
            * `patient` - Patient
            * `custom` - Custom
          x-spec-enum-id: 8ee40b0bbe43453d
          default: custom
        has_lien:
          type: boolean
          nullable: true
        has_unpaid_fines:
          type: boolean
          nullable: true
        has_unpaid_taxes:
          type: boolean
          nullable: true
        soat_expires_on:
          type: string
          format: date
          nullable: true
        roadworthiness_expires_on:
          type: string
          format: date
          nullable: true
        confirms_ending_offers:
          type: boolean
          default: false
          description: Required for an edit that ends open bids or dealer offers.
      required:
      - accident_count
      - city_id
      - fuel
      - km
      - model_id
      - owner_count
      - photo_ids
      - plate
      - transmission
      - year
    Make:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        name:
          type: string
          maxLength: 60
        is_other:
          type: boolean
      required:
      - id
      - name
    MakeInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        aliases:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
          maxItems: 40
      required:
      - name
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        category:
          enum:
          - bids
          - introductions
          - listings
          - questions
          - favourites
          - credit
          - staff
          - account
          type: string
          description: |-
            * `bids` - Bids
            * `introductions` - Introductions
            * `listings` - Listings
            * `questions` - Questions
            * `favourites` - Favourites
            * `credit` - Credit
            * `staff` - Staff
            * `account` - Account
          x-spec-enum-id: ba764d62180cf79e
        title:
          type: string
        body:
          type: string
        target_screen:
          type: string
          maxLength: 40
        target_params:
          type: object
          additionalProperties:
            type: string
        read_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - category
      - created_at
      - id
      - target_params
      - target_screen
      - title
    NotificationSettings:
      type: object
      properties:
        muted_alerts:
          type: array
          items:
            enum:
            - bids
            - introductions
            - listings
            - questions
            - favourites
            - credit
            type: string
            description: |-
              * `bids` - bids
              * `introductions` - introductions
              * `listings` - listings
              * `questions` - questions
              * `favourites` - favourites
              * `credit` - credit
            x-spec-enum-id: 76cad72259ffe71d
          maxItems: 6
        muted_messages:
          type: array
          items:
            enum:
            - bids
            - introductions
            - listings
            - questions
            - favourites
            - credit
            type: string
            description: |-
              * `bids` - bids
              * `introductions` - introductions
              * `listings` - listings
              * `questions` - questions
              * `favourites` - favourites
              * `credit` - credit
            x-spec-enum-id: 76cad72259ffe71d
          maxItems: 6
      required:
      - muted_alerts
      - muted_messages
    NotificationSettingsRequest:
      type: object
      properties:
        muted_alerts:
          type: array
          items:
            enum:
            - bids
            - introductions
            - listings
            - questions
            - favourites
            - credit
            type: string
            description: |-
              * `bids` - bids
              * `introductions` - introductions
              * `listings` - listings
              * `questions` - questions
              * `favourites` - favourites
              * `credit` - credit
            x-spec-enum-id: 76cad72259ffe71d
          maxItems: 6
        muted_messages:
          type: array
          items:
            enum:
            - bids
            - introductions
            - listings
            - questions
            - favourites
            - credit
            type: string
            description: |-
              * `bids` - bids
              * `introductions` - introductions
              * `listings` - listings
              * `questions` - questions
              * `favourites` - favourites
              * `credit` - credit
            x-spec-enum-id: 76cad72259ffe71d
          maxItems: 6
      required:
      - muted_alerts
      - muted_messages
    OpenFirmOffer:
      type: object
      properties:
        amount:
          type: integer
          maximum: 100000000000
          minimum: 1
          format: int64
        valid_until:
          type: string
          format: date
        id:
          type: string
          format: uuid
      required:
      - amount
      - id
      - valid_until
    OpenListing:
      type: object
      properties:
        id:
          type: string
          format: uuid
        firm_offer:
          allOf:
          - $ref: '#/components/schemas/OpenFirmOffer'
          nullable: true
      required:
      - firm_offer
      - id
    OperatorAccount:
      type: object
      description: An account as the operator sees it. With the ID number, RUNT shows
        who owns a plate.
      properties:
        full_name:
          type: string
        phone:
          type: string
        email:
          type: string
        id:
          type: string
          format: uuid
        id_type:
          type: string
        id_number:
          type: string
        created_at:
          type: string
          format: date-time
        suspended_at:
          type: string
          format: date-time
          nullable: true
        suspension_reason:
          type: string
      required:
      - created_at
      - email
      - full_name
      - id
      - id_number
      - id_type
      - phone
      - suspended_at
      - suspension_reason
    OperatorConsignment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - requested
          - approved
          - rejected
          - cancelled
          - sold
          type: string
          description: |-
            * `requested` - Requested
            * `approved` - Approved
            * `rejected` - Rejected
            * `cancelled` - Cancelled
            * `sold` - Sold
          x-spec-enum-id: 0e8212e8a1569801
          default: requested
        operator_note:
          type: string
          maxLength: 500
        sale_price:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        listing:
          $ref: '#/components/schemas/VehicleSummary'
        plate:
          type: string
        seller:
          $ref: '#/components/schemas/UserContact'
      required:
      - created_at
      - id
      - listing
      - plate
      - seller
    OperatorInquiry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        listing:
          $ref: '#/components/schemas/VehicleSummary'
        message:
          type: string
        answer:
          type: string
        answered_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
        author:
          $ref: '#/components/schemas/UserContact'
      required:
      - answer
      - answered_at
      - author
      - created_at
      - id
      - listing
      - message
    OperatorMake:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        name:
          type: string
          maxLength: 60
        aliases:
          type: array
          items:
            type: string
            maxLength: 60
      required:
      - id
      - name
    OperatorPartner:
      type: object
      properties:
        id:
          type: string
          format: uuid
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
        is_active:
          type: boolean
        staff_count:
          type: integer
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - is_active
      - kind
      - name
      - staff_count
    OperatorPartnerApplication:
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
          readOnly: true
        company_name:
          type: string
          readOnly: true
        tax_id:
          type: string
          readOnly: true
          description: The NIT, in digits.
        city:
          $ref: '#/components/schemas/City'
        message:
          type: string
          readOnly: true
        status:
          enum:
          - pending
          - approved
          - rejected
          type: string
          description: |-
            * `pending` - Pending
            * `approved` - Approved
            * `rejected` - Rejected
          x-spec-enum-id: e9436f319d54eebe
          readOnly: true
          default: pending
        decision_reason:
          type: string
          readOnly: true
        decided_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        applicant:
          $ref: '#/components/schemas/OperatorAccount'
      required:
      - applicant
      - city
      - company_name
      - created_at
      - decided_at
      - decision_reason
      - id
      - kind
      - message
      - status
      - tax_id
    OperatorPartnerDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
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
        is_active:
          type: boolean
        staff_count:
          type: integer
        created_at:
          type: string
          format: date-time
        staff:
          type: array
          items:
            $ref: '#/components/schemas/StaffMember'
      required:
      - created_at
      - id
      - is_active
      - kind
      - name
      - staff
      - staff_count
    OperatorPrice:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        year:
          type: integer
          maximum: 32767
          minimum: 0
        source:
          type: string
          maxLength: 80
        median_price:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        updated_at:
          type: string
          format: date
      required:
      - id
      - median_price
      - source
      - updated_at
      - year
    OperatorPriceCreateRequest:
      type: object
      properties:
        year:
          type: integer
        source:
          type: string
          minLength: 1
          maxLength: 80
        median_price:
          type: integer
          maximum: 100000000000
          minimum: 500000
          format: int64
        model_id:
          type: integer
      required:
      - median_price
      - model_id
      - source
      - year
    OperatorPriceUpdateRequest:
      type: object
      properties:
        year:
          type: integer
        source:
          type: string
          minLength: 1
          maxLength: 80
        median_price:
          type: integer
          maximum: 100000000000
          minimum: 500000
          format: int64
      required:
      - median_price
      - source
      - year
    OperatorRate:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        kind:
          enum:
          - usuryCap
          - carTransferFee
          - motorcycleTransferFee
          - withholdingTax
          type: string
          description: |-
            * `usuryCap` - Effective annual percentage, valid for one calendar month
            * `carTransferFee` - Pesos
            * `motorcycleTransferFee` - Pesos
            * `withholdingTax` - Percentage of the price
          x-spec-enum-id: 458ed25b53a68546
        value:
          type: number
          format: double
        effective_date:
          type: string
          format: date
        source:
          type: string
          maxLength: 120
      required:
      - effective_date
      - id
      - kind
      - source
      - value
    OperatorSummary:
      type: object
      properties:
        pending_counts:
          $ref: '#/components/schemas/PendingWork'
        setup:
          $ref: '#/components/schemas/SetupStatus'
      required:
      - pending_counts
      - setup
    OperatorVehicleModel:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        name:
          type: string
          maxLength: 60
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          description: |-
            * `car` - Car
            * `motorcycle` - Motorcycle
          x-spec-enum-id: fac7cb88d5fec764
        aliases:
          type: array
          items:
            type: string
            maxLength: 60
        first_year:
          type: integer
          maximum: 32767
          minimum: 0
        last_year:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
      required:
      - first_year
      - id
      - name
      - vehicle_type
    OwnBid:
      type: object
      description: A bid with no identity. The introduction fields are null unless
        it was accepted.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        bidder_number:
          type: integer
          readOnly: true
        amount:
          type: integer
          readOnly: true
        status:
          enum:
          - active
          - outbid
          - declined
          - accepted
          - withdrawn
          type: string
          description: |-
            * `active` - Active
            * `outbid` - Outbid
            * `declined` - Declined
            * `accepted` - Accepted
            * `withdrawn` - Withdrawn
          x-spec-enum-id: 6dde40ff9bc82e56
          readOnly: true
          default: active
        created_at:
          type: string
          format: date-time
          readOnly: true
        introduction_id:
          type: string
          format: uuid
          nullable: true
        introduction_status:
          enum:
          - pending
          - contacted
          - closed
          - failed
          - null
          type: string
          description: |-
            * `pending` - Pending
            * `contacted` - Contacted
            * `closed` - Closed
            * `failed` - Failed
          x-spec-enum-id: 71431ea2fb6e62bc
          nullable: true
        listing:
          $ref: '#/components/schemas/BidListing'
      required:
      - amount
      - bidder_number
      - created_at
      - id
      - introduction_id
      - introduction_status
      - listing
      - status
    OwnListing:
      type: object
      description: Reads the annotations of `list_own_listings`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          enum:
          - draft
          - active
          - paused
          - offerAccepted
          - sold
          - withdrawn
          type: string
          description: |-
            * `draft` - Draft
            * `active` - Active
            * `paused` - Paused
            * `offerAccepted` - Offer Accepted
            * `sold` - Sold
            * `withdrawn` - Withdrawn
          x-spec-enum-id: abb1008fce533f2c
          readOnly: true
          default: draft
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          readOnly: true
          description: |-
            From model.

            * `car` - Car
            * `motorcycle` - Motorcycle
        km:
          type: integer
          readOnly: true
        city_name:
          type: string
        thumbnail_url:
          type: string
          format: uri
          nullable: true
        asking_price:
          type: integer
          readOnly: true
          nullable: true
        top_bid_amount:
          type: integer
          readOnly: true
        bid_count:
          type: integer
          readOnly: true
          description: Open bids.
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        plate:
          type: string
          readOnly: true
        make_name:
          type: string
        model_name:
          type: string
        year:
          type: integer
          readOnly: true
        days_live:
          type: integer
          nullable: true
          description: Whole 24-hour periods since publication, paused ones included.
          readOnly: true
        dealer_offers_available:
          type: boolean
        dealer_offers_enabled:
          type: boolean
          readOnly: true
        dealer_offer_count:
          type: integer
          description: Open offers.
        unanswered_question_count:
          type: integer
        is_in_showroom:
          type: boolean
          readOnly: true
        consignment_status:
          enum:
          - requested
          - approved
          - rejected
          - cancelled
          - sold
          - null
          type: string
          description: |-
            * `requested` - Requested
            * `approved` - Approved
            * `rejected` - Rejected
            * `cancelled` - Cancelled
            * `sold` - Sold
          x-spec-enum-id: 0e8212e8a1569801
          nullable: true
        introduction_id:
          type: string
          format: uuid
          nullable: true
          description: The latest one.
        introduction_status:
          enum:
          - pending
          - contacted
          - closed
          - failed
          - null
          type: string
          description: |-
            * `pending` - Pending
            * `contacted` - Contacted
            * `closed` - Closed
            * `failed` - Failed
          x-spec-enum-id: 71431ea2fb6e62bc
          nullable: true
        takedown_reason:
          type: string
          readOnly: true
      required:
      - asking_price
      - bid_count
      - city_name
      - consignment_status
      - days_live
      - dealer_offer_count
      - dealer_offers_available
      - dealer_offers_enabled
      - id
      - introduction_id
      - introduction_status
      - is_in_showroom
      - km
      - make_name
      - model_name
      - plate
      - published_at
      - status
      - takedown_reason
      - thumbnail_url
      - title
      - top_bid_amount
      - unanswered_question_count
      - vehicle_type
      - year
    OwnListingDetail:
      type: object
      description: Reads the annotations of `list_own_listings`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          enum:
          - draft
          - active
          - paused
          - offerAccepted
          - sold
          - withdrawn
          type: string
          description: |-
            * `draft` - Draft
            * `active` - Active
            * `paused` - Paused
            * `offerAccepted` - Offer Accepted
            * `sold` - Sold
            * `withdrawn` - Withdrawn
          x-spec-enum-id: abb1008fce533f2c
          readOnly: true
          default: draft
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          readOnly: true
          description: |-
            From model.

            * `car` - Car
            * `motorcycle` - Motorcycle
        km:
          type: integer
          readOnly: true
        city_name:
          type: string
        thumbnail_url:
          type: string
          format: uri
          nullable: true
        asking_price:
          type: integer
          readOnly: true
          nullable: true
        top_bid_amount:
          type: integer
          readOnly: true
        bid_count:
          type: integer
          readOnly: true
          description: Open bids.
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        plate:
          type: string
          readOnly: true
        make_name:
          type: string
        model_name:
          type: string
        year:
          type: integer
          readOnly: true
        days_live:
          type: integer
          nullable: true
          description: Whole 24-hour periods since publication, paused ones included.
          readOnly: true
        dealer_offers_available:
          type: boolean
        dealer_offers_enabled:
          type: boolean
          readOnly: true
        dealer_offer_count:
          type: integer
          description: Open offers.
        unanswered_question_count:
          type: integer
        is_in_showroom:
          type: boolean
          readOnly: true
        consignment_status:
          enum:
          - requested
          - approved
          - rejected
          - cancelled
          - sold
          - null
          type: string
          description: |-
            * `requested` - Requested
            * `approved` - Approved
            * `rejected` - Rejected
            * `cancelled` - Cancelled
            * `sold` - Sold
          x-spec-enum-id: 0e8212e8a1569801
          nullable: true
        introduction_id:
          type: string
          format: uuid
          nullable: true
          description: The latest one.
        introduction_status:
          enum:
          - pending
          - contacted
          - closed
          - failed
          - null
          type: string
          description: |-
            * `pending` - Pending
            * `contacted` - Contacted
            * `closed` - Closed
            * `failed` - Failed
          x-spec-enum-id: 71431ea2fb6e62bc
          nullable: true
        takedown_reason:
          type: string
          readOnly: true
        make_id:
          type: integer
        model_id:
          type: integer
        city:
          $ref: '#/components/schemas/City'
        owner_count:
          type: integer
          readOnly: true
        accident_count:
          type: integer
          readOnly: true
        fuel:
          enum:
          - gasoline
          - diesel
          - gas
          - hybrid
          - electric
          type: string
          description: |-
            * `gasoline` - Gasoline
            * `diesel` - Diesel
            * `gas` - Gas
            * `hybrid` - Hybrid
            * `electric` - Electric
          x-spec-enum-id: 4dc6727e26d632f3
          readOnly: true
        transmission:
          enum:
          - manual
          - automatic
          type: string
          description: |-
            * `manual` - Manual
            * `automatic` - Automatic
          x-spec-enum-id: f98f7d52f47ed67f
          readOnly: true
        description:
          type: string
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        price_band:
          enum:
          - fast
          - balanced
          - patient
          - custom
          type: string
          description: |-
            * `fast` - Fast
            * `balanced` - Balanced
            * `patient` - Patient
            * `custom` - Custom
          x-spec-enum-id: 8ee40b0bbe43453d
          readOnly: true
        has_lien:
          type: boolean
          readOnly: true
          nullable: true
        has_unpaid_fines:
          type: boolean
          readOnly: true
          nullable: true
        has_unpaid_taxes:
          type: boolean
          readOnly: true
          nullable: true
        soat_expires_on:
          type: string
          format: date
          readOnly: true
          nullable: true
        roadworthiness_expires_on:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - accident_count
      - asking_price
      - bid_count
      - city
      - city_name
      - consignment_status
      - days_live
      - dealer_offer_count
      - dealer_offers_available
      - dealer_offers_enabled
      - description
      - fuel
      - has_lien
      - has_unpaid_fines
      - has_unpaid_taxes
      - id
      - introduction_id
      - introduction_status
      - is_in_showroom
      - km
      - make_id
      - make_name
      - model_id
      - model_name
      - owner_count
      - photos
      - plate
      - price_band
      - published_at
      - roadworthiness_expires_on
      - soat_expires_on
      - status
      - takedown_reason
      - thumbnail_url
      - title
      - top_bid_amount
      - transmission
      - unanswered_question_count
      - vehicle_type
      - year
    PaginatedAdvisorQueueRowList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/AdvisorQueueRow'
    PaginatedBidList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Bid'
    PaginatedCityList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/City'
    PaginatedCreditApplicationList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/CreditApplication'
    PaginatedDealerListingList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/DealerListing'
    PaginatedDocumentSetList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/DocumentSet'
    PaginatedFirmOfferList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/FirmOffer'
    PaginatedInquiryList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Inquiry'
    PaginatedIntroductionList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Introduction'
    PaginatedLenderDeliveryList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/LenderDelivery'
    PaginatedLenderList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Lender'
    PaginatedListingCardList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ListingCard'
    PaginatedMakeList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Make'
    PaginatedNotificationList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
    PaginatedOpenListingList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OpenListing'
    PaginatedOperatorAccountList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorAccount'
    PaginatedOperatorConsignmentList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorConsignment'
    PaginatedOperatorInquiryList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorInquiry'
    PaginatedOperatorMakeList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorMake'
    PaginatedOperatorPartnerApplicationList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorPartnerApplication'
    PaginatedOperatorPartnerList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorPartner'
    PaginatedOperatorPriceList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorPrice'
    PaginatedOperatorRateList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorRate'
    PaginatedOperatorVehicleModelList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperatorVehicleModel'
    PaginatedOwnBidList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OwnBid'
    PaginatedOwnListingList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OwnListing'
    PaginatedQuestionList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Question'
    PaginatedReceivedDealerOfferList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedDealerOffer'
    PaginatedRegulatoryRateList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/RegulatoryRate'
    PaginatedReportList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Report'
    PaginatedShowroomEntryList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ShowroomEntry'
    PaginatedVehicleModelList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/VehicleModel'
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
    PartnerApplication:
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
          readOnly: true
        company_name:
          type: string
          readOnly: true
        tax_id:
          type: string
          readOnly: true
          description: The NIT, in digits.
        city:
          $ref: '#/components/schemas/City'
        message:
          type: string
          readOnly: true
        status:
          enum:
          - pending
          - approved
          - rejected
          type: string
          description: |-
            * `pending` - Pending
            * `approved` - Approved
            * `rejected` - Rejected
          x-spec-enum-id: e9436f319d54eebe
          readOnly: true
        decision_reason:
          type: string
          readOnly: true
        decided_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - city
      - company_name
      - created_at
      - decided_at
      - decision_reason
      - id
      - kind
      - message
      - status
      - tax_id
    PartnerApplicationFormRequest:
      type: object
      properties:
        kind:
          enum:
          - lender
          - dealer
          type: string
          description: |-
            * `lender` - Lender
            * `dealer` - Dealer
          x-spec-enum-id: 1217813508ec9034
        company_name:
          type: string
          minLength: 2
          maxLength: 80
        tax_id:
          type: string
          minLength: 1
          description: The NIT. Punctuation is dropped.
          maxLength: 32
        city_id:
          type: integer
        message:
          type: string
          default: ''
          maxLength: 500
      required:
      - city_id
      - company_name
      - kind
      - tax_id
    PendingWork:
      type: object
      properties:
        reports:
          type: integer
        partner_applications:
          type: integer
        consignments:
          type: integer
        inquiries:
          type: integer
        introductions:
          type: integer
        lender_deliveries:
          type: integer
      required:
      - consignments
      - inquiries
      - introductions
      - lender_deliveries
      - partner_applications
      - reports
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        url:
          type: string
          format: uri
        thumbnail_url:
          type: string
          format: uri
      required:
      - id
      - thumbnail_url
      - url
    PhotoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    PlateAvailability:
      type: object
      properties:
        is_available:
          type: boolean
          description: False when another user lists the plate.
        own_listing_id:
          type: string
          format: uuid
          nullable: true
      required:
      - is_available
      - own_listing_id
    PlateClaimRequest:
      type: object
      properties:
        plate:
          type: string
          minLength: 1
          maxLength: 16
        details:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - details
      - plate
    PriceFactors:
      type: object
      properties:
        median_price:
          type: integer
        owner_factor:
          type: number
          format: double
        accident_factor:
          type: number
          format: double
        km_factor:
          type: number
          format: double
        excess_km:
          type: integer
          description: Above 15,000 km per year of age.
      required:
      - accident_factor
      - excess_km
      - km_factor
      - median_price
      - owner_factor
    PriceGuide:
      type: object
      properties:
        sources:
          type: array
          items:
            $ref: '#/components/schemas/PriceSource'
        factors:
          allOf:
          - $ref: '#/components/schemas/PriceFactors'
          nullable: true
          description: Null when there is no source.
        prices:
          allOf:
          - $ref: '#/components/schemas/BandPrices'
          nullable: true
          description: Null when there is no source or a price rounds to zero.
        suspicious_below_price:
          type: integer
          nullable: true
          description: A lower asking price is rated suspicious. Null with `prices`.
      required:
      - factors
      - prices
      - sources
      - suspicious_below_price
    PriceSource:
      type: object
      properties:
        source:
          type: string
          maxLength: 80
        median_price:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        updated_at:
          type: string
          format: date
      required:
      - median_price
      - source
      - updated_at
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
    PublicLegalDeclaration:
      type: object
      description: The seller's own statement. Null means undeclared.
      properties:
        has_lien:
          type: boolean
          readOnly: true
          nullable: true
        has_unpaid_fines:
          type: boolean
          readOnly: true
          nullable: true
        has_unpaid_taxes:
          type: boolean
          readOnly: true
          nullable: true
        soat_expires_on:
          type: string
          format: date
          readOnly: true
          nullable: true
        roadworthiness_expires_on:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - has_lien
      - has_unpaid_fines
      - has_unpaid_taxes
      - roadworthiness_expires_on
      - soat_expires_on
    PublicPhoto:
      type: object
      properties:
        url:
          type: string
          format: uri
        thumbnail_url:
          type: string
          format: uri
      required:
      - thumbnail_url
      - url
    Question:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        text:
          type: string
          readOnly: true
        answer:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        answered_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        is_own:
          type: boolean
          readOnly: true
      required:
      - answer
      - answered_at
      - created_at
      - id
      - is_own
      - text
    QuestionAnswerRequest:
      type: object
      properties:
        answer:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - answer
    QuestionTextRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - text
    RateInputRequest:
      type: object
      properties:
        kind:
          enum:
          - usuryCap
          - carTransferFee
          - motorcycleTransferFee
          - withholdingTax
          type: string
          description: |-
            * `usuryCap` - Effective annual percentage, valid for one calendar month
            * `carTransferFee` - Pesos
            * `motorcycleTransferFee` - Pesos
            * `withholdingTax` - Percentage of the price
          x-spec-enum-id: 458ed25b53a68546
        value:
          type: number
          format: double
          maximum: 10000000000
          minimum: 0
          exclusiveMaximum: true
        effective_date:
          type: string
          format: date
        source:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - effective_date
      - kind
      - source
      - value
    ReceivedDealerOffer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
        valid_until:
          type: string
          format: date
        status:
          enum:
          - open
          - chosen
          - expired
          type: string
          description: |-
            * `open` - Open
            * `chosen` - Chosen
            * `expired` - Expired
          x-spec-enum-id: 8e2f8adc94d25cb4
        is_withdrawn:
          type: boolean
          description: True only with status expired.
        created_at:
          type: string
          format: date-time
        partner_name:
          type: string
        introduction_id:
          type: string
          format: uuid
          nullable: true
      required:
      - amount
      - created_at
      - id
      - introduction_id
      - is_withdrawn
      - partner_name
      - status
      - valid_until
    RegulatoryRate:
      type: object
      properties:
        kind:
          enum:
          - usuryCap
          - carTransferFee
          - motorcycleTransferFee
          - withholdingTax
          type: string
          description: |-
            * `usuryCap` - Effective annual percentage, valid for one calendar month
            * `carTransferFee` - Pesos
            * `motorcycleTransferFee` - Pesos
            * `withholdingTax` - Percentage of the price
          x-spec-enum-id: 458ed25b53a68546
        value:
          type: number
          format: double
        effective_date:
          type: string
          format: date
        source:
          type: string
          maxLength: 120
      required:
      - effective_date
      - kind
      - source
      - value
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        listing:
          $ref: '#/components/schemas/VehicleSummary'
        category:
          enum:
          - fraud
          - wrongInformation
          - unavailable
          - inappropriate
          - other
          - plateClaim
          type: string
          description: |-
            * `fraud` - Fraud
            * `wrongInformation` - Wrong Information
            * `unavailable` - Unavailable
            * `inappropriate` - Inappropriate
            * `other` - Other
            * `plateClaim` - Plate Claim
          x-spec-enum-id: 7e20be7621669050
          readOnly: true
        details:
          type: string
          readOnly: true
        status:
          enum:
          - open
          - dismissed
          - takenDown
          - sellerSuspended
          type: string
          description: |-
            * `open` - Open
            * `dismissed` - Dismissed
            * `takenDown` - Taken Down
            * `sellerSuspended` - Seller Suspended
          x-spec-enum-id: 1b67454652f0ccbe
          readOnly: true
        decided_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - category
      - created_at
      - decided_at
      - details
      - id
      - listing
      - status
    ReportDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        listing:
          $ref: '#/components/schemas/ReportedListing'
        category:
          enum:
          - fraud
          - wrongInformation
          - unavailable
          - inappropriate
          - other
          - plateClaim
          type: string
          description: |-
            * `fraud` - Fraud
            * `wrongInformation` - Wrong Information
            * `unavailable` - Unavailable
            * `inappropriate` - Inappropriate
            * `other` - Other
            * `plateClaim` - Plate Claim
          x-spec-enum-id: 7e20be7621669050
          readOnly: true
        details:
          type: string
          readOnly: true
        status:
          enum:
          - open
          - dismissed
          - takenDown
          - sellerSuspended
          type: string
          description: |-
            * `open` - Open
            * `dismissed` - Dismissed
            * `takenDown` - Taken Down
            * `sellerSuspended` - Seller Suspended
          x-spec-enum-id: 1b67454652f0ccbe
          readOnly: true
          default: open
        decided_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        reporter:
          allOf:
          - $ref: '#/components/schemas/OperatorAccount'
          nullable: true
        decision_reason:
          type: string
          readOnly: true
        decided_by_name:
          type: string
          nullable: true
      required:
      - category
      - created_at
      - decided_at
      - decided_by_name
      - decision_reason
      - details
      - id
      - listing
      - reporter
      - status
    ReportedListing:
      type: object
      description: The listing of a report from `get_report`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          enum:
          - draft
          - active
          - paused
          - offerAccepted
          - sold
          - withdrawn
          type: string
          description: |-
            * `draft` - Draft
            * `active` - Active
            * `paused` - Paused
            * `offerAccepted` - Offer Accepted
            * `sold` - Sold
            * `withdrawn` - Withdrawn
          x-spec-enum-id: abb1008fce533f2c
          readOnly: true
          default: draft
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          readOnly: true
          description: |-
            From model.

            * `car` - Car
            * `motorcycle` - Motorcycle
        km:
          type: integer
          readOnly: true
        city_name:
          type: string
        thumbnail_url:
          type: string
          format: uri
          nullable: true
        asking_price:
          type: integer
          readOnly: true
          nullable: true
        top_bid_amount:
          type: integer
          readOnly: true
        bid_count:
          type: integer
          readOnly: true
          description: Open bids.
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        plate:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PublicPhoto'
        seller:
          $ref: '#/components/schemas/OperatorAccount'
        guide_price:
          type: integer
          nullable: true
          readOnly: true
        has_open_introduction:
          type: boolean
        open_report_count:
          type: integer
      required:
      - asking_price
      - bid_count
      - city_name
      - description
      - guide_price
      - has_open_introduction
      - id
      - km
      - open_report_count
      - photos
      - plate
      - published_at
      - seller
      - status
      - thumbnail_url
      - title
      - top_bid_amount
      - vehicle_type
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
    SetupStatus:
      type: object
      properties:
        has_price_references:
          type: boolean
        has_dealer:
          type: boolean
        has_lender:
          type: boolean
        has_current_usury_cap:
          type: boolean
      required:
      - has_current_usury_cap
      - has_dealer
      - has_lender
      - has_price_references
    ShowroomEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        listing:
          $ref: '#/components/schemas/VehicleSummary'
      required:
      - id
      - listing
    ShowroomPositionRequest:
      type: object
      properties:
        index:
          type: integer
          maximum: 100000
          minimum: 0
      required:
      - index
    StaffContactRequest:
      type: object
      properties:
        contact:
          type: string
          minLength: 1
          description: The verified email or phone of an existing account.
          maxLength: 254
      required:
      - contact
    StaffMember:
      type: object
      description: How the operator reaches a seller or a buyer.
      properties:
        full_name:
          type: string
        phone:
          type: string
        email:
          type: string
        id:
          type: string
          format: uuid
      required:
      - email
      - full_name
      - id
      - phone
    StepCompletionRequest:
      type: object
      properties:
        step:
          enum:
          - registryCheck
          - inspection
          - policeCheck
          - signing
          - payment
          - transferFiling
          - handover
          - transferRegistration
          type: string
          description: |-
            * `registryCheck` - Registry Check
            * `inspection` - Inspection
            * `policeCheck` - Police Check
            * `signing` - Signing
            * `payment` - Payment
            * `transferFiling` - Transfer Filing
            * `handover` - Handover
            * `transferRegistration` - Transfer Registration
          x-spec-enum-id: 283d4ddcb7b70488
        is_completed:
          type: boolean
      required:
      - is_completed
      - step
    UnreadSummary:
      type: object
      properties:
        unread_count:
          type: integer
          description: Counted up to 100.
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - alerts
      - unread_count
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
    UserContact:
      type: object
      description: How the operator reaches a seller or a buyer.
      properties:
        full_name:
          type: string
        phone:
          type: string
        email:
          type: string
      required:
      - email
      - full_name
      - phone
    VehicleModel:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        name:
          type: string
          maxLength: 60
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          description: |-
            * `car` - Car
            * `motorcycle` - Motorcycle
          x-spec-enum-id: fac7cb88d5fec764
        first_year:
          type: integer
          maximum: 32767
          minimum: 0
        last_year:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        is_other:
          type: boolean
      required:
      - first_year
      - id
      - name
      - vehicle_type
    VehicleModelCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        aliases:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
          maxItems: 40
        first_year:
          type: integer
        last_year:
          type: integer
          nullable: true
        make_id:
          type: integer
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          description: |-
            * `car` - Car
            * `motorcycle` - Motorcycle
          x-spec-enum-id: fac7cb88d5fec764
      required:
      - first_year
      - make_id
      - name
      - vehicle_type
    VehicleModelUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        aliases:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
          maxItems: 40
        first_year:
          type: integer
        last_year:
          type: integer
          nullable: true
      required:
      - first_year
      - name
    VehicleSummary:
      type: object
      description: The public facts that identify a listing inside another resource.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          enum:
          - draft
          - active
          - paused
          - offerAccepted
          - sold
          - withdrawn
          type: string
          description: |-
            * `draft` - Draft
            * `active` - Active
            * `paused` - Paused
            * `offerAccepted` - Offer Accepted
            * `sold` - Sold
            * `withdrawn` - Withdrawn
          x-spec-enum-id: abb1008fce533f2c
          readOnly: true
        vehicle_type:
          enum:
          - car
          - motorcycle
          type: string
          x-spec-enum-id: fac7cb88d5fec764
          readOnly: true
          description: |-
            From model.

            * `car` - Car
            * `motorcycle` - Motorcycle
        km:
          type: integer
          readOnly: true
        city_name:
          type: string
        thumbnail_url:
          type: string
          format: uri
          nullable: true
        asking_price:
          type: integer
          readOnly: true
          nullable: true
        top_bid_amount:
          type: integer
          readOnly: true
        bid_count:
          type: integer
          readOnly: true
          description: Open bids.
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - asking_price
      - bid_count
      - city_name
      - id
      - km
      - published_at
      - status
      - thumbnail_url
      - title
      - top_bid_amount
      - vehicle_type
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
