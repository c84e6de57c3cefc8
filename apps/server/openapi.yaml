openapi: 3.0.3
info:
  title: Skarbik API
  version: 1.0.0
  description: Amounts are integer grosze. Dates are calendar days in Europe/Warsaw.
paths:
  /auth/apple:
    post:
      operationId: postAppleSignIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleCredentialRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/google:
    post:
      operationId: postGoogleSignIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleCredentialRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: postLogout
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes:
    get:
      operationId: getClassList
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SchoolClass'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postClassList
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClassInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
  /classes/{classId}:
    patch:
      operationId: patchClassDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClassUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteClassDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/announcements:
    get:
      operationId: getAnnouncementList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnnouncementPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postAnnouncementList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnouncementInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/announcements/{announcementId}:
    get:
      operationId: getAnnouncementDetail
      parameters:
      - in: path
        name: announcementId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: putAnnouncementDetail
      parameters:
      - in: path
        name: announcementId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnouncementEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteAnnouncementDetail
      parameters:
      - in: path
        name: announcementId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/announcements/{announcementId}/comments:
    get:
      operationId: getCommentList
      parameters:
      - in: path
        name: announcementId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postCommentList
      parameters:
      - in: path
        name: announcementId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/announcements/{announcementId}/pin:
    put:
      operationId: putAnnouncementPin
      parameters:
      - in: path
        name: announcementId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnouncementPinRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/balance:
    get:
      operationId: getBalance
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BalanceBreakdown'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/child-links:
    post:
      operationId: postChildLinkList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChildLinkInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/child-links/{linkId}:
    delete:
      operationId: deleteChildLinkDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: linkId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/child-links/{linkId}/approve:
    post:
      operationId: postChildLinkApproval
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: linkId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/children:
    get:
      operationId: getChildList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Child'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postChildList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChildrenInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/children/{childId}:
    patch:
      operationId: patchChild
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChildRenameRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/children/{childId}/account:
    get:
      operationId: getChildAccount
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChildAccount'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/children/{childId}/apply-credit:
    post:
      operationId: postCreditApplication
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreditApplicationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/children/{childId}/deactivate:
    post:
      operationId: postChildDeactivation
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChildDeactivationRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/children/{childId}/dues:
    get:
      operationId: getChildDueList
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountDuePage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/children/{childId}/payment-slip:
    get:
      operationId: getPaymentSlip
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: dueId
        schema:
          type: string
          format: uuid
      tags:
      - classes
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
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/children/{childId}/payments:
    get:
      operationId: getChildPaymentList
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountPaymentPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/children/{childId}/reactivate:
    post:
      operationId: postChildReactivation
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/children/{childId}/statement:
    get:
      operationId: getChildStatement
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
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
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/claims:
    get:
      operationId: getClaimList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Claim'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postClaimList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClaimInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/claims/{claimId}/confirm:
    post:
      operationId: postClaimConfirmation
      parameters:
      - in: path
        name: claimId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClaimConfirmationRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/claims/{claimId}/reject:
    post:
      operationId: postClaimRejection
      parameters:
      - in: path
        name: claimId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/claims/{claimId}/withdraw:
    post:
      operationId: postClaimWithdrawal
      parameters:
      - in: path
        name: claimId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/comments/{commentId}:
    put:
      operationId: putCommentDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteCommentDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/credits:
    get:
      operationId: getCreditList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Credit'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dashboard:
    get:
      operationId: getDashboard
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dues:
    get:
      operationId: getDueList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: filter
        schema:
          enum:
          - open
          - overdue
          - closed
          type: string
          x-spec-enum-id: 798526a88b026270
          default: open
          minLength: 1
      - in: query
        name: schoolYear
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DuePage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postDueList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DueInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dues/{dueId}:
    get:
      operationId: getDueDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DueDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: putDueDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DueEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteDueDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dues/{dueId}/close:
    post:
      operationId: postDueClosing
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dues/{dueId}/event:
    put:
      operationId: putDueEventLink
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DueEventLinkRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dues/{dueId}/participants:
    post:
      operationId: postParticipantList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParticipantsInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dues/{dueId}/participants/{childId}/amount:
    put:
      operationId: putPrivateAmount
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrivateAmountRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dues/{dueId}/participants/{childId}/remove:
    post:
      operationId: postParticipantRemoval
      parameters:
      - in: path
        name: childId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParticipantRemovalRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dues/{dueId}/preview:
    post:
      operationId: postDuePreview
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DueEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DueEditEffect'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dues/{dueId}/remind:
    post:
      operationId: postDueReminder
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderResult'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/dues/{dueId}/reopen:
    post:
      operationId: postDueReopening
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: dueId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/events:
    get:
      operationId: getEventList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/EventSummary'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postEventList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/events/{eventId}:
    get:
      operationId: getEventDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: putEventDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteEventDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/events/{eventId}/attendance:
    post:
      operationId: postAttendance
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttendanceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/events/{eventId}/cancellation:
    get:
      operationId: getEventCancellation
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CancellationPreview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postEventCancellation
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventCancellationRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/events/{eventId}/registrations:
    post:
      operationId: postRegistrationList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/events/{eventId}/registrations/{registrationId}/decline:
    post:
      operationId: postRegistrationDecline
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: registrationId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/events/{eventId}/registrations/{registrationId}/withdraw:
    post:
      operationId: postRegistrationWithdrawal
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: registrationId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/events/{eventId}/registrations/confirm:
    post:
      operationId: postRegistrationConfirmation
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationConfirmationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/expenses:
    get:
      operationId: getExpenseList
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - trip
          - gift
          - supplies
          - event
          - other
          type: string
          x-spec-enum-id: 6b08244f1bc66a50
          minLength: 1
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: eventId
        schema:
          type: string
          format: uuid
      - in: query
        name: schoolYear
        schema:
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 60
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpensePage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postExpenseList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/expenses/{expenseId}:
    get:
      operationId: getExpenseDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: expenseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpenseDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: patchExpenseDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: expenseId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/expenses/{expenseId}/void:
    post:
      operationId: postExpenseVoid
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: expenseId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/handovers:
    get:
      operationId: getHandoverList
      parameters:
      - in: query
        name: childId
        schema:
          type: string
          format: uuid
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: dueId
        schema:
          type: string
          format: uuid
      - in: query
        name: state
        schema:
          enum:
          - scheduled
          - confirmed
          - cancelled
          type: string
          x-spec-enum-id: 38931bd402a2a3e8
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HandoverPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postHandoverList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HandoverInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/handovers/{handoverId}:
    get:
      operationId: getHandoverDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: handoverId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Handover'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/handovers/{handoverId}/cancel:
    post:
      operationId: postHandoverCancel
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: handoverId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/handovers/{handoverId}/confirm:
    post:
      operationId: postHandoverConfirm
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: handoverId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/history:
    get:
      operationId: getHistory
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/incomes:
    get:
      operationId: getIncomeList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncomePage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postIncomeList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IncomeInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/incomes/{incomeId}/void:
    post:
      operationId: postIncomeVoid
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: incomeId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/invitations:
    get:
      operationId: getInvitationList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invitation'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postInvitationList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/invitations/{invitationId}:
    delete:
      operationId: deleteInvitationDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/invitations/{invitationId}/mail:
    post:
      operationId: postInvitationMail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationMailRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/leave:
    post:
      operationId: postLeaveClass
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/members:
    get:
      operationId: getMemberList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/members/{membershipId}:
    patch:
      operationId: patchMemberDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteMemberDetail
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/payments:
    post:
      operationId: postPaymentList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/payments/{paymentId}:
    patch:
      operationId: patchPaymentNote
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: paymentId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentNoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/payments/{paymentId}/void:
    post:
      operationId: postPaymentVoid
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: paymentId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/refunds:
    get:
      operationId: getRefundList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RefundPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postRefundList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefundInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/refunds/{refundId}/void:
    post:
      operationId: postRefundVoid
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: refundId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/reports/class-report:
    get:
      operationId: getClassReport
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - in: query
        name: schoolYear
        schema:
          type: string
          minLength: 1
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      tags:
      - classes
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
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/reports/ledger:
    get:
      operationId: getLedgerExport
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/reports/overview:
    get:
      operationId: getOverview
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: schoolYear
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Overview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/reports/summary:
    get:
      operationId: getReportSummary
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: schoolYear
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportSummary'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/school-years:
    get:
      operationId: getSchoolYearList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SchoolYear'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/school-years/next:
    get:
      operationId: getNextYear
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NextYearPreview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postNextYear
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NextYearInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/settlement:
    get:
      operationId: getSettlement
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settlement'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postSettlement
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettlementInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/statements:
    get:
      operationId: getStatementList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StatementImportPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: postStatementList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StatementImportInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StatementImportResult'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/statements/{statementId}/undo:
    post:
      operationId: postStatementUndo
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: statementId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/statements/preview:
    post:
      operationId: postStatementPreview
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/StatementUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StatementPreview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /classes/{classId}/unpaid-installments:
    get:
      operationId: getUnpaidInstallmentList
      parameters:
      - in: path
        name: classId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UnpaidInstallment'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /files:
    post:
      operationId: postFileList
      tags:
      - files
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FileUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /files/{fileKey}:
    get:
      operationId: getFileDetail
      parameters:
      - in: path
        name: fileKey
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          enum:
          - original
          - thumbnail
          type: string
          x-spec-enum-id: 836ff71eb882f304
          default: original
          minLength: 1
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invitations/accept:
    post:
      operationId: postInvitationAcceptance
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Created'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
  /invitations/preview:
    post:
      operationId: postInvitationPreview
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationCodeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationPreview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getMe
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
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: patchMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
    delete:
      operationId: deleteMe
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/deletion-blockers:
    get:
      operationId: getDeletionBlockerList
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DeletionBlocker'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/notification-preferences:
    get:
      operationId: getNotificationPreference
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NotificationPreference'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: patchNotificationPreference
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPreferenceUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
  /me/push-token:
    put:
      operationId: putPushToken
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
  /notifications:
    get:
      operationId: getNotificationList
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{notificationId}/read:
    post:
      operationId: postMarkRead
      parameters:
      - in: path
        name: notificationId
        schema:
          type: string
          format: uuid
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read-all:
    post:
      operationId: postMarkAllRead
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccountDue:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        title:
          type: string
        deadline:
          type: string
          format: date
        dueStatus:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: da18659620c74b54
        status:
          enum:
          - paid
          - overdue
          - partial
          - open
          type: string
          x-spec-enum-id: db3cc9a32df096cd
        amount:
          type: integer
        remainingAmount:
          type: integer
        claimedAmount:
          type: integer
        installments:
          type: array
          items:
            $ref: '#/components/schemas/AccountInstallment'
      required:
      - amount
      - claimedAmount
      - deadline
      - dueStatus
      - id
      - installments
      - number
      - remainingAmount
      - status
      - title
    AccountDuePage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/AccountDue'
      required:
      - nextCursor
      - results
    AccountInstallment:
      type: object
      properties:
        installmentId:
          type: string
          format: uuid
        amount:
          type: integer
        remainingAmount:
          type: integer
        status:
          enum:
          - paid
          - overdue
          - partial
          - open
          type: string
          x-spec-enum-id: db3cc9a32df096cd
        claimId:
          type: string
          format: uuid
          nullable: true
        index:
          type: integer
        dueDate:
          type: string
          format: date
      required:
      - amount
      - claimId
      - dueDate
      - index
      - installmentId
      - remainingAmount
      - status
    AccountPayment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        amount:
          type: integer
        date:
          type: string
          format: date
        method:
          enum:
          - transfer
          - cash
          type: string
          x-spec-enum-id: fb14d433def2e892
        state:
          enum:
          - claimed
          - scheduled
          - confirmed
          - rejected
          - withdrawn
          - voided
          type: string
          x-spec-enum-id: 1b9406c8f27a7588
        claimId:
          type: string
          format: uuid
          nullable: true
        version:
          type: integer
        isOwn:
          type: boolean
          readOnly: true
        note:
          type: string
          readOnly: true
        reason:
          type: string
          readOnly: true
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/Allocation'
      required:
      - allocations
      - amount
      - childId
      - claimId
      - date
      - id
      - isOwn
      - method
      - note
      - reason
      - state
      - version
    AccountPaymentPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/AccountPayment'
      required:
      - nextCursor
      - results
    AccountSummary:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        childName:
          type: string
        active:
          type: boolean
        credit:
          type: integer
        toRefund:
          type: boolean
        transferLabel:
          type: string
        version:
          type: integer
        paidAmount:
          type: integer
        refundedAmount:
          type: integer
      required:
      - active
      - childId
      - childName
      - credit
      - paidAmount
      - refundedAmount
      - toRefund
      - transferLabel
      - version
    Allocation:
      type: object
      properties:
        installment:
          $ref: '#/components/schemas/InstallmentLabel'
        amount:
          type: integer
      required:
      - amount
      - installment
    Announcement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        pinned:
          type: boolean
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
        commentCount:
          type: integer
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        canEdit:
          type: boolean
        canDelete:
          type: boolean
      required:
      - attachments
      - authorName
      - body
      - canDelete
      - canEdit
      - commentCount
      - createdAt
      - editedAt
      - id
      - pinned
      - title
      - version
    AnnouncementEditRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        body:
          type: string
          minLength: 1
          maxLength: 4000
        version:
          type: integer
        fileKeys:
          type: array
          items:
            type: string
            format: uuid
      required:
      - body
      - fileKeys
      - title
      - version
    AnnouncementInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        body:
          type: string
          minLength: 1
          maxLength: 4000
        id:
          type: string
          format: uuid
        pinned:
          type: boolean
        fileKeys:
          type: array
          items:
            type: string
            format: uuid
      required:
      - body
      - title
    AnnouncementPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Announcement'
      required:
      - nextCursor
      - results
    AnnouncementPinRequest:
      type: object
      properties:
        pinned:
          type: boolean
      required:
      - pinned
    AppleCredentialRequest:
      type: object
      properties:
        identityToken:
          type: string
          minLength: 1
          maxLength: 8192
        nonce:
          type: string
          minLength: 1
          maxLength: 128
        authorizationCode:
          type: string
          maxLength: 1024
        displayName:
          type: string
          maxLength: 200
      required:
      - identityToken
      - nonce
    Attachment:
      type: object
      properties:
        fileKey:
          type: string
          format: uuid
        name:
          type: string
        mime:
          enum:
          - image/jpeg
          - image/png
          - application/pdf
          type: string
          x-spec-enum-id: d23cb398054bffac
        sizeBytes:
          type: integer
        hasThumbnail:
          type: boolean
      required:
      - fileKey
      - hasThumbnail
      - mime
      - name
      - sizeBytes
    AttendanceRequest:
      type: object
      properties:
        answer:
          enum:
          - 'yes'
          - 'no'
          type: string
          x-spec-enum-id: 326366c1e96cb093
      required:
      - answer
    Balance:
      type: object
      properties:
        total:
          type: integer
        startingBudget:
          type: integer
        inflow:
          type: integer
        outflow:
          type: integer
      required:
      - inflow
      - outflow
      - startingBudget
      - total
    BalanceBreakdown:
      type: object
      properties:
        total:
          type: integer
        startingBudget:
          type: integer
        inflow:
          type: integer
        outflow:
          type: integer
        payments:
          type: integer
        incomes:
          type: integer
        expenses:
          type: integer
        refunds:
          type: integer
        payouts:
          type: integer
      required:
      - expenses
      - incomes
      - inflow
      - outflow
      - payments
      - payouts
      - refunds
      - startingBudget
      - total
    BilledWithdrawal:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        eventTitle:
          type: string
        dueId:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        childName:
          type: string
      required:
      - childId
      - childName
      - dueId
      - eventId
      - eventTitle
    CancellationPreview:
      type: object
      properties:
        finances:
          $ref: '#/components/schemas/EventFinances'
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/RefundProposal'
      required:
      - finances
      - refunds
    CategorySpending:
      type: object
      properties:
        category:
          enum:
          - trip
          - gift
          - supplies
          - event
          - other
          type: string
          x-spec-enum-id: 6b08244f1bc66a50
        amount:
          type: integer
      required:
      - amount
      - category
    Child:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        transferLabel:
          type: string
        active:
          type: boolean
        version:
          type: integer
        links:
          type: array
          items:
            $ref: '#/components/schemas/ChildLink'
      required:
      - active
      - id
      - links
      - name
      - transferLabel
      - version
    ChildAccount:
      type: object
      properties:
        summary:
          $ref: '#/components/schemas/AccountSummary'
        owedAmount:
          type: integer
        dues:
          type: array
          items:
            $ref: '#/components/schemas/AccountDue'
          description: Every unpaid due, and the newest 10 paid ones.
        hasMoreDues:
          type: boolean
        payments:
          type: array
          items:
            $ref: '#/components/schemas/AccountPayment'
          description: The newest 10.
        hasMorePayments:
          type: boolean
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
      required:
      - dues
      - hasMoreDues
      - hasMorePayments
      - owedAmount
      - payments
      - refunds
      - summary
    ChildArrears:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
        owedAmount:
          type: integer
        overdueAmount:
          type: integer
        credit:
          type: integer
      required:
      - active
      - credit
      - id
      - name
      - overdueAmount
      - owedAmount
    ChildDeactivationRequest:
      type: object
      properties:
        waivedInstallmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
    ChildEffect:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        childName:
          type: string
        releasedAmount:
          type: integer
        oldRemainingAmount:
          type: integer
        newRemainingAmount:
          type: integer
      required:
      - childId
      - childName
      - newRemainingAmount
      - oldRemainingAmount
      - releasedAmount
    ChildInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - name
    ChildLine:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        childName:
          type: string
        status:
          enum:
          - paid
          - overdue
          - partial
          - open
          type: string
          x-spec-enum-id: db3cc9a32df096cd
        amount:
          type: integer
        remainingAmount:
          type: integer
        claimedAmount:
          type: integer
        claimId:
          type: string
          format: uuid
          nullable: true
      required:
      - amount
      - childId
      - childName
      - claimId
      - claimedAmount
      - remainingAmount
      - status
    ChildLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
        membershipId:
          type: string
          format: uuid
        displayName:
          type: string
        approved:
          type: boolean
      required:
      - approved
      - displayName
      - id
      - membershipId
    ChildLinkInputRequest:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        membershipId:
          type: string
          format: uuid
      required:
      - childId
      - membershipId
    ChildName:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    ChildRenameRequest:
      type: object
      properties:
        version:
          type: integer
          description: If sent, it must be current.
        name:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - name
    ChildrenInputRequest:
      type: object
      properties:
        children:
          type: array
          items:
            $ref: '#/components/schemas/ChildInputRequest'
          maxItems: 60
          minItems: 1
        dueIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - children
    Claim:
      type: object
      properties:
        id:
          type: string
          format: uuid
        transferTitle:
          type: string
        claimantName:
          type: string
        payments:
          type: array
          items:
            $ref: '#/components/schemas/ClaimedPayment'
      required:
      - claimantName
      - id
      - payments
      - transferTitle
    ClaimConfirmationRequest:
      type: object
      properties:
        date:
          type: string
          format: date
        corrections:
          type: array
          items:
            $ref: '#/components/schemas/CorrectionRequest'
          maxItems: 60
    ClaimInputRequest:
      type: object
      properties:
        payments:
          type: array
          items:
            $ref: '#/components/schemas/PaymentInputRequest'
          maxItems: 60
          minItems: 1
        date:
          type: string
          format: date
        id:
          type: string
          format: uuid
        transferTitle:
          type: string
          maxLength: 140
      required:
      - date
      - payments
    ClaimedPayment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        childName:
          type: string
        amount:
          type: integer
        date:
          type: string
          format: date
        installments:
          type: array
          items:
            $ref: '#/components/schemas/InstallmentLabel'
      required:
      - amount
      - childId
      - childName
      - date
      - id
      - installments
    ClassInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        school:
          type: string
          minLength: 1
          maxLength: 80
        label:
          type: string
          minLength: 1
          maxLength: 20
        schoolYear:
          type: string
          minLength: 1
        startingBudget:
          type: integer
          maximum: 99999999
          minimum: 0
        bankAccount:
          type: string
          minLength: 1
        accountHolder:
          type: string
          minLength: 1
          maxLength: 70
        children:
          type: array
          items:
            $ref: '#/components/schemas/ChildInputRequest'
          maxItems: 20
      required:
      - accountHolder
      - bankAccount
      - label
      - school
      - schoolYear
      - startingBudget
    ClassSettings:
      type: object
      properties:
        parentsSeeExpenses:
          type: boolean
        parentsSeeAllPayments:
          type: boolean
        teacherCanPost:
          type: boolean
      required:
      - parentsSeeAllPayments
      - parentsSeeExpenses
      - teacherCanPost
    ClassUpdateRequest:
      type: object
      properties:
        version:
          type: integer
        school:
          type: string
          minLength: 1
          maxLength: 80
        label:
          type: string
          minLength: 1
          maxLength: 20
        startingBudget:
          type: integer
          maximum: 99999999
          minimum: 0
        bankAccount:
          type: string
          minLength: 1
        accountHolder:
          type: string
          minLength: 1
          maxLength: 70
        parentsSeeExpenses:
          type: boolean
        parentsSeeAllPayments:
          type: boolean
        teacherCanPost:
          type: boolean
      required:
      - version
    ClassmateStatus:
      type: object
      properties:
        name:
          type: string
        status:
          enum:
          - paid
          - overdue
          - partial
          - open
          type: string
          x-spec-enum-id: db3cc9a32df096cd
      required:
      - name
      - status
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
        canEdit:
          type: boolean
        canDelete:
          type: boolean
      required:
      - authorName
      - body
      - canDelete
      - canEdit
      - createdAt
      - editedAt
      - id
      - version
    CommentEditRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 1000
        version:
          type: integer
      required:
      - body
      - version
    CommentInputRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 1000
        id:
          type: string
          format: uuid
      required:
      - body
    CommentPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
      required:
      - nextCursor
      - results
    CorrectionRequest:
      type: object
      properties:
        paymentId:
          type: string
          format: uuid
        amount:
          type: integer
          maximum: 99999999
          minimum: 1
      required:
      - amount
      - paymentId
    Created:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    Credit:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        childName:
          type: string
        active:
          type: boolean
        credit:
          type: integer
        toRefund:
          type: boolean
      required:
      - active
      - childId
      - childName
      - credit
      - toRefund
    CreditApplicationRequest:
      type: object
      properties:
        installmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
      required:
      - installmentIds
    Dashboard:
      type: object
      properties:
        balance:
          allOf:
          - $ref: '#/components/schemas/Balance'
          nullable: true
        treasurer:
          allOf:
          - $ref: '#/components/schemas/TreasurerOverview'
          nullable: true
        familyInstallments:
          type: array
          items:
            $ref: '#/components/schemas/UnpaidInstallment'
        familyCredits:
          type: array
          items:
            $ref: '#/components/schemas/FamilyCredit'
        nextEvents:
          type: array
          items:
            $ref: '#/components/schemas/EventSummary'
        latestAnnouncement:
          allOf:
          - $ref: '#/components/schemas/LatestAnnouncement'
          nullable: true
        unreadNotificationCount:
          type: integer
      required:
      - balance
      - familyCredits
      - familyInstallments
      - latestAnnouncement
      - nextEvents
      - treasurer
      - unreadNotificationCount
    Debt:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        remainingAmount:
          type: integer
        claimId:
          type: string
          format: uuid
          nullable: true
      required:
      - childId
      - claimId
      - remainingAmount
    DeletionBlocker:
      type: object
      properties:
        classId:
          type: string
          format: uuid
        school:
          type: string
        label:
          type: string
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/SuccessorCandidate'
      required:
      - candidates
      - classId
      - label
      - school
    DueDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        title:
          type: string
        amountPerChild:
          type: integer
        deadline:
          type: string
          format: date
        mode:
          enum:
          - all
          - optIn
          type: string
          x-spec-enum-id: 45eccfe25a752a5f
        status:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: da18659620c74b54
        installmentCount:
          type: integer
        progress:
          allOf:
          - $ref: '#/components/schemas/DueProgress'
          nullable: true
        event:
          allOf:
          - $ref: '#/components/schemas/LinkedEvent'
          nullable: true
        version:
          type: integer
        installments:
          type: array
          items:
            $ref: '#/components/schemas/Installment'
        participants:
          type: array
          items:
            $ref: '#/components/schemas/Participant'
        classmates:
          type: array
          items:
            $ref: '#/components/schemas/ClassmateStatus'
        familyPayments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
      required:
      - amountPerChild
      - classmates
      - deadline
      - event
      - familyPayments
      - id
      - installmentCount
      - installments
      - mode
      - number
      - participants
      - progress
      - status
      - title
      - version
    DueEditEffect:
      type: object
      properties:
        oldExpectedAmount:
          type: integer
        newExpectedAmount:
          type: integer
        releasedAmount:
          type: integer
        pendingPaymentCount:
          type: integer
        children:
          type: array
          items:
            $ref: '#/components/schemas/ChildEffect'
      required:
      - children
      - newExpectedAmount
      - oldExpectedAmount
      - pendingPaymentCount
      - releasedAmount
    DueEditRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        amountPerChild:
          type: integer
          maximum: 99999999
          minimum: 1
        deadline:
          type: string
          format: date
        installments:
          type: array
          items:
            $ref: '#/components/schemas/InstallmentInputRequest'
          maxItems: 10
          minItems: 1
        version:
          type: integer
      required:
      - amountPerChild
      - deadline
      - installments
      - title
      - version
    DueEventLinkRequest:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
          nullable: true
      required:
      - eventId
    DueInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        amountPerChild:
          type: integer
          maximum: 99999999
          minimum: 1
        deadline:
          type: string
          format: date
        installments:
          type: array
          items:
            $ref: '#/components/schemas/InstallmentInputRequest'
          maxItems: 10
          minItems: 1
        id:
          type: string
          format: uuid
        mode:
          enum:
          - all
          - optIn
          type: string
          x-spec-enum-id: 45eccfe25a752a5f
          default: all
        childIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 60
        clonedFromId:
          type: string
          format: uuid
          nullable: true
        eventId:
          type: string
          format: uuid
          nullable: true
      required:
      - amountPerChild
      - deadline
      - installments
      - title
    DuePage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/DueSummary'
      required:
      - nextCursor
      - results
    DueProgress:
      type: object
      properties:
        participantCount:
          type: integer
        paidCount:
          type: integer
        claimedCount:
          type: integer
        overdueCount:
          type: integer
        expectedAmount:
          type: integer
        collectedAmount:
          type: integer
        claimedAmount:
          type: integer
      required:
      - claimedAmount
      - claimedCount
      - collectedAmount
      - expectedAmount
      - overdueCount
      - paidCount
      - participantCount
    DueSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        title:
          type: string
        amountPerChild:
          type: integer
        deadline:
          type: string
          format: date
        mode:
          enum:
          - all
          - optIn
          type: string
          x-spec-enum-id: 45eccfe25a752a5f
        status:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: da18659620c74b54
        installmentCount:
          type: integer
        progress:
          allOf:
          - $ref: '#/components/schemas/DueProgress'
          nullable: true
        familyLines:
          type: array
          items:
            $ref: '#/components/schemas/ChildLine'
      required:
      - amountPerChild
      - deadline
      - familyLines
      - id
      - installmentCount
      - mode
      - number
      - progress
      - status
      - title
    EligibleChild:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    Error:
      type: object
      required:
      - code
      - message
      - fields
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
    EventCancellationRequest:
      type: object
      properties:
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ExpenseShareRequest'
          maxItems: 60
    EventDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - trip
          - meeting
          - other
          type: string
          x-spec-enum-id: 06c7123ba1ce51f6
        title:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        place:
          type: string
        cancelled:
          type: boolean
        capacity:
          type: integer
          nullable: true
        signupDeadline:
          type: string
          format: date-time
          nullable: true
        isSignUpOpen:
          type: boolean
        hasLinkedDue:
          type: boolean
        confirmedCount:
          type: integer
        requestedCount:
          type: integer
        ownAnswer:
          enum:
          - 'yes'
          - 'no'
          - null
          type: string
          x-spec-enum-id: 326366c1e96cb093
          nullable: true
        familyRegistrations:
          type: array
          items:
            $ref: '#/components/schemas/FamilyRegistration'
        description:
          type: string
        version:
          type: integer
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        linkedDue:
          allOf:
          - $ref: '#/components/schemas/EventDue'
          nullable: true
        trip:
          allOf:
          - $ref: '#/components/schemas/TripDetail'
          nullable: true
        meeting:
          allOf:
          - $ref: '#/components/schemas/MeetingDetail'
          nullable: true
        finances:
          allOf:
          - $ref: '#/components/schemas/EventFinances'
          nullable: true
      required:
      - attachments
      - cancelled
      - capacity
      - confirmedCount
      - description
      - end
      - familyRegistrations
      - finances
      - hasLinkedDue
      - id
      - isSignUpOpen
      - linkedDue
      - meeting
      - ownAnswer
      - place
      - requestedCount
      - signupDeadline
      - start
      - title
      - trip
      - type
      - version
    EventDue:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        amountPerChild:
          type: integer
        deadline:
          type: string
          format: date
        mode:
          enum:
          - all
          - optIn
          type: string
          x-spec-enum-id: 45eccfe25a752a5f
        status:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: da18659620c74b54
      required:
      - amountPerChild
      - deadline
      - id
      - mode
      - status
      - title
    EventDueInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        amountPerChild:
          type: integer
          maximum: 99999999
          minimum: 1
        deadline:
          type: string
          format: date
        installments:
          type: array
          items:
            $ref: '#/components/schemas/InstallmentInputRequest'
          maxItems: 10
          minItems: 1
        id:
          type: string
          format: uuid
      required:
      - amountPerChild
      - deadline
      - installments
      - title
    EventEditRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        place:
          type: string
          default: ''
          maxLength: 120
        description:
          type: string
          default: ''
          maxLength: 4000
        capacity:
          type: integer
          maximum: 60
          minimum: 1
          nullable: true
        signupDeadline:
          type: string
          format: date-time
          nullable: true
        newDue:
          allOf:
          - $ref: '#/components/schemas/EventDueInputRequest'
          nullable: true
        version:
          type: integer
        linkedDueId:
          type: string
          format: uuid
          nullable: true
        fileKeys:
          type: array
          items:
            type: string
            format: uuid
      required:
      - end
      - fileKeys
      - linkedDueId
      - start
      - title
      - version
    EventFinances:
      type: object
      properties:
        collectedAmount:
          type: integer
        spentAmount:
          type: integer
        leftAmount:
          type: integer
      required:
      - collectedAmount
      - leftAmount
      - spentAmount
    EventInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        place:
          type: string
          default: ''
          maxLength: 120
        description:
          type: string
          default: ''
          maxLength: 4000
        capacity:
          type: integer
          maximum: 60
          minimum: 1
          nullable: true
        signupDeadline:
          type: string
          format: date-time
          nullable: true
        newDue:
          allOf:
          - $ref: '#/components/schemas/EventDueInputRequest'
          nullable: true
        id:
          type: string
          format: uuid
        type:
          enum:
          - trip
          - meeting
          - other
          type: string
          x-spec-enum-id: 06c7123ba1ce51f6
        linkedDueId:
          type: string
          format: uuid
          nullable: true
        fileKeys:
          type: array
          items:
            type: string
            format: uuid
      required:
      - end
      - start
      - title
      - type
    EventSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - trip
          - meeting
          - other
          type: string
          x-spec-enum-id: 06c7123ba1ce51f6
        title:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        place:
          type: string
        cancelled:
          type: boolean
        capacity:
          type: integer
          nullable: true
        signupDeadline:
          type: string
          format: date-time
          nullable: true
        isSignUpOpen:
          type: boolean
        hasLinkedDue:
          type: boolean
        confirmedCount:
          type: integer
        requestedCount:
          type: integer
        ownAnswer:
          enum:
          - 'yes'
          - 'no'
          - null
          type: string
          x-spec-enum-id: 326366c1e96cb093
          nullable: true
        familyRegistrations:
          type: array
          items:
            $ref: '#/components/schemas/FamilyRegistration'
      required:
      - cancelled
      - capacity
      - confirmedCount
      - end
      - familyRegistrations
      - hasLinkedDue
      - id
      - isSignUpOpen
      - ownAnswer
      - place
      - requestedCount
      - signupDeadline
      - start
      - title
      - type
    Expense:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        amount:
          type: integer
        date:
          type: string
          format: date
        category:
          enum:
          - trip
          - gift
          - supplies
          - event
          - other
          type: string
          x-spec-enum-id: 6b08244f1bc66a50
        event:
          allOf:
          - $ref: '#/components/schemas/ExpenseEvent'
          nullable: true
        voided:
          type: boolean
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
      required:
      - amount
      - attachments
      - category
      - date
      - event
      - id
      - title
      - voided
    ExpenseCategoryTotal:
      type: object
      properties:
        category:
          enum:
          - trip
          - gift
          - supplies
          - event
          - other
          type: string
          x-spec-enum-id: 6b08244f1bc66a50
        amount:
          type: integer
      required:
      - amount
      - category
    ExpenseDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        amount:
          type: integer
        date:
          type: string
          format: date
        category:
          enum:
          - trip
          - gift
          - supplies
          - event
          - other
          type: string
          x-spec-enum-id: 6b08244f1bc66a50
        event:
          allOf:
          - $ref: '#/components/schemas/ExpenseEvent'
          nullable: true
        voided:
          type: boolean
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        note:
          type: string
        voidReason:
          type: string
        version:
          type: integer
        createdAt:
          type: string
          format: date-time
        createdByName:
          type: string
      required:
      - amount
      - attachments
      - category
      - createdAt
      - createdByName
      - date
      - event
      - id
      - note
      - title
      - version
      - voidReason
      - voided
    ExpenseEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
      required:
      - id
      - title
    ExpenseInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        category:
          enum:
          - trip
          - gift
          - supplies
          - event
          - other
          type: string
          x-spec-enum-id: 6b08244f1bc66a50
        note:
          type: string
          maxLength: 200
        eventId:
          type: string
          format: uuid
          nullable: true
        fileKeys:
          type: array
          items:
            type: string
            format: uuid
        id:
          type: string
          format: uuid
        amount:
          type: integer
          maximum: 99999999
          minimum: 1
        date:
          type: string
          format: date
      required:
      - amount
      - category
      - date
      - title
    ExpenseMonthTotal:
      type: object
      properties:
        month:
          type: string
          format: date
          description: The first day of the month.
        amount:
          type: integer
      required:
      - amount
      - month
    ExpensePage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
        summary:
          allOf:
          - $ref: '#/components/schemas/ExpenseSummary'
          nullable: true
          description: Null after the first page.
      required:
      - nextCursor
      - results
      - summary
    ExpenseShareRequest:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        amount:
          type: integer
          maximum: 99999999
          minimum: 0
      required:
      - amount
      - childId
    ExpenseSummary:
      type: object
      properties:
        balance:
          type: integer
        schoolYears:
          type: array
          items:
            type: string
        spentAmount:
          type: integer
        categories:
          type: array
          items:
            $ref: '#/components/schemas/ExpenseCategoryTotal'
        months:
          type: array
          items:
            $ref: '#/components/schemas/ExpenseMonthTotal'
      required:
      - balance
      - categories
      - months
      - schoolYears
      - spentAmount
    ExpenseUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        category:
          enum:
          - trip
          - gift
          - supplies
          - event
          - other
          type: string
          x-spec-enum-id: 6b08244f1bc66a50
        note:
          type: string
          maxLength: 200
        eventId:
          type: string
          format: uuid
          nullable: true
        fileKeys:
          type: array
          items:
            type: string
            format: uuid
        version:
          type: integer
      required:
      - version
    FamilyCredit:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        childName:
          type: string
        amount:
          type: integer
        toRefund:
          type: boolean
      required:
      - amount
      - childId
      - childName
      - toRefund
    FamilyRegistration:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        childName:
          type: string
        state:
          enum:
          - requested
          - confirmed
          - declined
          - withdrawn
          type: string
          x-spec-enum-id: 959c28f10c860c7e
      required:
      - childId
      - childName
      - id
      - state
    FileUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        classId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - classId
      - file
    GoogleCredentialRequest:
      type: object
      properties:
        identityToken:
          type: string
          minLength: 1
          maxLength: 8192
      required:
      - identityToken
    Handover:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          enum:
          - scheduled
          - confirmed
          - cancelled
          type: string
          x-spec-enum-id: 38931bd402a2a3e8
        amount:
          type: integer
        date:
          type: string
          format: date
        giverName:
          type: string
        receiverName:
          type: string
        payments:
          type: array
          items:
            $ref: '#/components/schemas/HandoverPayment'
        receiptNumber:
          type: string
          nullable: true
        receiptState:
          enum:
          - none
          - preparing
          - ready
          type: string
          x-spec-enum-id: e75a1db8bec56d90
        receiptFile:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
      required:
      - amount
      - date
      - giverName
      - id
      - payments
      - receiptFile
      - receiptNumber
      - receiptState
      - receiverName
      - state
    HandoverInputRequest:
      type: object
      properties:
        payments:
          type: array
          items:
            $ref: '#/components/schemas/PaymentInputRequest'
          maxItems: 60
          minItems: 1
        date:
          type: string
          format: date
        id:
          type: string
          format: uuid
        giverMembershipId:
          type: string
          format: uuid
          nullable: true
        giverName:
          type: string
          maxLength: 70
        receiverMembershipId:
          type: string
          format: uuid
      required:
      - date
      - payments
    HandoverPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Handover'
      required:
      - nextCursor
      - results
    HandoverPayment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        childName:
          type: string
        amount:
          type: integer
        state:
          enum:
          - claimed
          - scheduled
          - confirmed
          - rejected
          - withdrawn
          - voided
          type: string
          x-spec-enum-id: 1b9406c8f27a7588
        installments:
          type: array
          items:
            $ref: '#/components/schemas/InstallmentLabel'
      required:
      - amount
      - childId
      - childName
      - id
      - installments
      - state
    HistoryEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        action:
          enum:
          - class_created
          - class_updated
          - bank_account_changed
          - school_year_started
          - member_joined
          - member_removed
          - role_changed
          - child_linked
          - child_unlinked
          - child_deactivated
          - child_reactivated
          - due_created
          - due_updated
          - due_closed
          - due_reopened
          - due_deleted
          - participant_added
          - participant_removed
          - participant_amount_changed
          - payment_claimed
          - payment_confirmed
          - payment_rejected
          - payment_withdrawn
          - payment_recorded
          - payment_note_changed
          - payment_voided
          - credit_applied
          - refund_recorded
          - refund_voided
          - payout_recorded
          - payout_voided
          - income_recorded
          - income_voided
          - handover_scheduled
          - handover_confirmed
          - handover_cancelled
          - expense_recorded
          - expense_updated
          - expense_voided
          - statement_imported
          - statement_import_undone
          type: string
          x-spec-enum-id: 6f36aae97d2ae325
        recordId:
          type: string
          format: uuid
        actorName:
          type: string
        childNames:
          type: array
          items:
            type: string
        memberName:
          type: string
          nullable: true
        oldValues:
          $ref: '#/components/schemas/HistoryValues'
        newValues:
          $ref: '#/components/schemas/HistoryValues'
      required:
      - action
      - actorName
      - childNames
      - createdAt
      - id
      - memberName
      - newValues
      - oldValues
      - recordId
    HistoryPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
      required:
      - nextCursor
      - results
    HistoryValues:
      type: object
      properties:
        title:
          type: string
        amount:
          type: integer
        releasedAmount:
          type: integer
        count:
          type: integer
        date:
          type: string
          format: date
        deadline:
          type: string
          format: date
        installmentCount:
          type: integer
        method:
          enum:
          - transfer
          - cash
          type: string
          x-spec-enum-id: fb14d433def2e892
        category:
          enum:
          - trip
          - gift
          - supplies
          - event
          - other
          type: string
          x-spec-enum-id: 6b08244f1bc66a50
        note:
          type: string
        reason:
          type: string
        receiptNumber:
          type: string
          nullable: true
        role:
          enum:
          - treasurer
          - parent
          - teacher
          type: string
          x-spec-enum-id: a55bfa1825665853
        school:
          type: string
        label:
          type: string
        schoolYear:
          type: string
        startingBudget:
          type: integer
        bankAccount:
          type: string
        accountHolder:
          type: string
        parentsSeeExpenses:
          type: boolean
        parentsSeeAllPayments:
          type: boolean
        teacherCanPost:
          type: boolean
    Income:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        amount:
          type: integer
        date:
          type: string
          format: date
        voided:
          type: boolean
        voidReason:
          type: string
      required:
      - amount
      - date
      - id
      - title
      - voidReason
      - voided
    IncomeInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 60
        amount:
          type: integer
          maximum: 99999999
          minimum: 1
        date:
          type: string
          format: date
      required:
      - amount
      - date
      - title
    IncomePage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Income'
      required:
      - nextCursor
      - results
    Installment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        index:
          type: integer
        amount:
          type: integer
        dueDate:
          type: string
          format: date
      required:
      - amount
      - dueDate
      - id
      - index
    InstallmentInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
          maximum: 99999999
          minimum: 1
        dueDate:
          type: string
          format: date
      required:
      - amount
      - dueDate
    InstallmentLabel:
      type: object
      properties:
        id:
          type: string
          format: uuid
        index:
          type: integer
        dueDate:
          type: string
          format: date
        dueId:
          type: string
          format: uuid
        dueNumber:
          type: integer
        dueTitle:
          type: string
        dueStatus:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: da18659620c74b54
        installmentCount:
          type: integer
      required:
      - dueDate
      - dueId
      - dueNumber
      - dueStatus
      - dueTitle
      - id
      - index
      - installmentCount
    InstallmentLine:
      type: object
      properties:
        installmentId:
          type: string
          format: uuid
        amount:
          type: integer
        remainingAmount:
          type: integer
        status:
          enum:
          - paid
          - overdue
          - partial
          - open
          type: string
          x-spec-enum-id: db3cc9a32df096cd
        claimId:
          type: string
          format: uuid
          nullable: true
      required:
      - amount
      - claimId
      - installmentId
      - remainingAmount
      - status
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        role:
          enum:
          - treasurer
          - parent
          - teacher
          type: string
          x-spec-enum-id: a55bfa1825665853
        childName:
          type: string
          nullable: true
        expiresAt:
          type: string
          format: date-time
        usesLeft:
          type: integer
      required:
      - childName
      - code
      - expiresAt
      - id
      - role
      - usesLeft
    InvitationCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - code
    InvitationInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - treasurer
          - parent
          - teacher
          type: string
          x-spec-enum-id: a55bfa1825665853
        childId:
          type: string
          format: uuid
          nullable: true
        validDayCount:
          type: integer
          maximum: 60
          minimum: 1
      required:
      - role
    InvitationMailRequest:
      type: object
      properties:
        address:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - address
    InvitationPreview:
      type: object
      properties:
        school:
          type: string
        label:
          type: string
        schoolYear:
          type: string
        role:
          enum:
          - treasurer
          - parent
          - teacher
          type: string
          x-spec-enum-id: a55bfa1825665853
        childName:
          type: string
          nullable: true
        children:
          type: array
          items:
            $ref: '#/components/schemas/ChildName'
      required:
      - childName
      - children
      - label
      - role
      - school
      - schoolYear
    JoinInputRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 20
        childIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 60
      required:
      - code
    LatestAnnouncement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
        commentCount:
          type: integer
      required:
      - authorName
      - commentCount
      - createdAt
      - id
      - title
    LeavingChildRequest:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        waivedInstallmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - childId
    LinkedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
      required:
      - id
      - title
    MeetingDetail:
      type: object
      properties:
        yesCount:
          type: integer
        noCount:
          type: integer
        answers:
          type: array
          items:
            $ref: '#/components/schemas/MemberAnswer'
      required:
      - answers
      - noCount
      - yesCount
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          enum:
          - treasurer
          - parent
          - teacher
          type: string
          x-spec-enum-id: a55bfa1825665853
        joinedAt:
          type: string
          format: date-time
        childLinks:
          type: array
          items:
            $ref: '#/components/schemas/MemberChildLink'
      required:
      - childLinks
      - displayName
      - id
      - joinedAt
      - role
      - userId
    MemberAnswer:
      type: object
      properties:
        membershipId:
          type: string
          format: uuid
        name:
          type: string
        answer:
          enum:
          - 'yes'
          - 'no'
          - null
          type: string
          x-spec-enum-id: 326366c1e96cb093
          nullable: true
      required:
      - answer
      - membershipId
      - name
    MemberChildLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        childName:
          type: string
        approved:
          type: boolean
      required:
      - approved
      - childId
      - childName
      - id
    MemberUpdateRequest:
      type: object
      properties:
        role:
          enum:
          - treasurer
          - parent
          - teacher
          type: string
          x-spec-enum-id: a55bfa1825665853
      required:
      - role
    MonthBalance:
      type: object
      properties:
        date:
          type: string
          format: date
        balance:
          type: integer
      required:
      - balance
      - date
    NextYearDue:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        title:
          type: string
        deadline:
          type: string
          format: date
        remainingAmount:
          type: integer
        unpaidCount:
          type: integer
        isClosingSuggested:
          type: boolean
      required:
      - deadline
      - id
      - isClosingSuggested
      - number
      - remainingAmount
      - title
      - unpaidCount
    NextYearInputRequest:
      type: object
      properties:
        version:
          type: integer
        label:
          type: string
          minLength: 1
          maxLength: 20
        leavingChildren:
          type: array
          items:
            $ref: '#/components/schemas/LeavingChildRequest'
          maxItems: 60
        closedDueIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - label
      - version
    NextYearPreview:
      type: object
      properties:
        version:
          type: integer
        schoolYear:
          type: string
        suggestedLabel:
          type: string
        balance:
          type: integer
        children:
          type: array
          items:
            $ref: '#/components/schemas/ChildArrears'
        openDues:
          type: array
          items:
            $ref: '#/components/schemas/NextYearDue'
      required:
      - balance
      - children
      - openDues
      - schoolYear
      - suggestedLabel
      - version
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - due_created
          - claim_received
          - claim_confirmed
          - claim_rejected
          - child_linked
          - child_link_requested
          - child_link_approved
          - bank_account_changed
          - deadline_approaching
          - payment_reminder
          - announcement_posted
          - event_created
          - event_changed
          - event_cancelled
          - sign_up_received
          - sign_up_confirmed
          - sign_up_declined
          type: string
          x-spec-enum-id: cd3b98f0c002a29f
        classId:
          type: string
          format: uuid
        classLabel:
          type: string
        recordId:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - classId
      - classLabel
      - createdAt
      - id
      - kind
      - readAt
      - recordId
      - title
    NotificationPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        unreadCount:
          type: integer
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - nextCursor
      - results
      - unreadCount
    NotificationPreference:
      type: object
      properties:
        group:
          enum:
          - dues
          - payments
          - events
          - board
          - members
          type: string
          x-spec-enum-id: a552d707ac36db93
        push:
          type: boolean
        mail:
          type: boolean
      required:
      - group
      - mail
      - push
    NotificationPreferenceUpdateRequest:
      type: object
      properties:
        group:
          enum:
          - dues
          - payments
          - events
          - board
          - members
          type: string
          x-spec-enum-id: a552d707ac36db93
        push:
          type: boolean
        mail:
          type: boolean
      required:
      - group
    Overview:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        dues:
          type: array
          items:
            $ref: '#/components/schemas/OverviewDue'
        children:
          type: array
          items:
            $ref: '#/components/schemas/OverviewRow'
      required:
      - children
      - dues
      - nextCursor
    OverviewCell:
      type: object
      properties:
        status:
          enum:
          - paid
          - overdue
          - partial
          - open
          type: string
          x-spec-enum-id: db3cc9a32df096cd
        remainingAmount:
          type: integer
      required:
      - remainingAmount
      - status
    OverviewDue:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        title:
          type: string
        deadline:
          type: string
          format: date
        status:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: da18659620c74b54
      required:
      - deadline
      - id
      - number
      - status
      - title
    OverviewRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
        owedAmount:
          type: integer
        overdueAmount:
          type: integer
        credit:
          type: integer
        cells:
          type: array
          items:
            allOf:
            - $ref: '#/components/schemas/OverviewCell'
            nullable: true
          description: In the order of `dues`; null where the child is not a participant.
      required:
      - active
      - cells
      - credit
      - id
      - name
      - overdueAmount
      - owedAmount
    OwnChild:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        transferLabel:
          type: string
      required:
      - id
      - name
      - transferLabel
    Participant:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        childName:
          type: string
        status:
          enum:
          - paid
          - overdue
          - partial
          - open
          type: string
          x-spec-enum-id: db3cc9a32df096cd
        amount:
          type: integer
        remainingAmount:
          type: integer
        claimedAmount:
          type: integer
        claimId:
          type: string
          format: uuid
          nullable: true
        installments:
          type: array
          items:
            $ref: '#/components/schemas/InstallmentLine'
        privateAmount:
          type: integer
          nullable: true
        lastPaymentMethod:
          enum:
          - transfer
          - cash
          - null
          type: string
          x-spec-enum-id: fb14d433def2e892
          nullable: true
        credit:
          type: integer
      required:
      - amount
      - childId
      - childName
      - claimId
      - claimedAmount
      - credit
      - installments
      - lastPaymentMethod
      - privateAmount
      - remainingAmount
      - status
    ParticipantRemovalRequest:
      type: object
      properties:
        confirmed:
          type: boolean
          default: false
    ParticipantsInputRequest:
      type: object
      properties:
        childIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 60
          minItems: 1
      required:
      - childIds
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        amount:
          type: integer
        date:
          type: string
          format: date
        method:
          enum:
          - transfer
          - cash
          type: string
          x-spec-enum-id: fb14d433def2e892
        state:
          enum:
          - claimed
          - scheduled
          - confirmed
          - rejected
          - withdrawn
          - voided
          type: string
          x-spec-enum-id: 1b9406c8f27a7588
        claimId:
          type: string
          format: uuid
          nullable: true
        version:
          type: integer
        isOwn:
          type: boolean
          readOnly: true
        note:
          type: string
          readOnly: true
        reason:
          type: string
          readOnly: true
      required:
      - amount
      - childId
      - claimId
      - date
      - id
      - isOwn
      - method
      - note
      - reason
      - state
      - version
    PaymentBatchRequest:
      type: object
      properties:
        payments:
          type: array
          items:
            $ref: '#/components/schemas/PaymentInputRequest'
          maxItems: 60
          minItems: 1
        date:
          type: string
          format: date
        method:
          enum:
          - transfer
          - cash
          type: string
          x-spec-enum-id: fb14d433def2e892
        note:
          type: string
          maxLength: 200
      required:
      - date
      - method
      - payments
    PaymentInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        installmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        amount:
          type: integer
          maximum: 99999999
          minimum: 1
      required:
      - amount
      - childId
      - installmentIds
    PaymentNoteRequest:
      type: object
      properties:
        version:
          type: integer
        note:
          type: string
          maxLength: 200
      required:
      - note
      - version
    Permissions:
      type: object
      properties:
        canSeeDues:
          type: boolean
        canSeeExpenses:
          type: boolean
        canPost:
          type: boolean
      required:
      - canPost
      - canSeeDues
      - canSeeExpenses
    PrivateAmountRequest:
      type: object
      properties:
        amount:
          type: integer
          maximum: 99999999
          minimum: 0
          nullable: true
      required:
      - amount
    ProfileUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 70
        language:
          enum:
          - pl
          - en
          type: string
          x-spec-enum-id: e3530e9ec65ef404
    Proposal:
      type: object
      properties:
        confidence:
          enum:
          - exact
          - suggested
          - unmatched
          type: string
          x-spec-enum-id: a1a56893b98ddf54
        reason:
          enum:
          - transferTitle
          - openClaim
          - childName
          - guardian
          - knownSender
          - surname
          - severalChildren
          - noMatch
          type: string
          x-spec-enum-id: d10b8c517525aea7
        caveat:
          enum:
          - underpaid
          - overpaid
          - nothingOwed
          - unknownDue
          - unclearSplit
          - claimDiffers
          - alreadyRecorded
          - null
          type: string
          x-spec-enum-id: a2660d14fed2b94d
          nullable: true
        kind:
          enum:
          - payment
          - claim
          - link
          - null
          type: string
          x-spec-enum-id: 41ed8ecb4b56051b
          nullable: true
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ProposedShare'
        record:
          allOf:
          - $ref: '#/components/schemas/ProposedRecord'
          nullable: true
      required:
      - caveat
      - confidence
      - kind
      - reason
      - record
      - shares
    ProposedInstallment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        index:
          type: integer
        dueDate:
          type: string
          format: date
        dueId:
          type: string
          format: uuid
        dueNumber:
          type: integer
        dueTitle:
          type: string
        installmentCount:
          type: integer
      required:
      - dueDate
      - dueId
      - dueNumber
      - dueTitle
      - id
      - index
      - installmentCount
    ProposedRecord:
      type: object
      properties:
        claimId:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
        amount:
          type: integer
      required:
      - amount
      - claimId
      - date
    ProposedShare:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        childName:
          type: string
        installments:
          type: array
          items:
            $ref: '#/components/schemas/ProposedInstallment'
        amount:
          type: integer
        creditAmount:
          type: integer
        paymentId:
          type: string
          format: uuid
          nullable: true
      required:
      - amount
      - childId
      - childName
      - creditAmount
      - installments
      - paymentId
    ProposedTransfer:
      type: object
      properties:
        fingerprint:
          type: string
        date:
          type: string
          format: date
        amount:
          type: integer
        senderName:
          type: string
        title:
          type: string
        proposal:
          $ref: '#/components/schemas/Proposal'
      required:
      - amount
      - date
      - fingerprint
      - proposal
      - senderName
      - title
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
      required:
      - platform
      - token
    ReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - reason
    Recipient:
      type: object
      properties:
        bankAccount:
          type: string
        accountHolder:
          type: string
      required:
      - accountHolder
      - bankAccount
    Refund:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        childName:
          type: string
        kind:
          enum:
          - refund
          - payout
          type: string
          x-spec-enum-id: 82043f6f4e3279ee
        amount:
          type: integer
        date:
          type: string
          format: date
        method:
          enum:
          - transfer
          - cash
          type: string
          x-spec-enum-id: fb14d433def2e892
        voided:
          type: boolean
        note:
          type: string
          readOnly: true
        voidReason:
          type: string
          readOnly: true
      required:
      - amount
      - childId
      - childName
      - date
      - id
      - kind
      - method
      - note
      - voidReason
      - voided
    RefundInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        kind:
          enum:
          - refund
          - payout
          type: string
          x-spec-enum-id: 82043f6f4e3279ee
          default: refund
        amount:
          type: integer
          maximum: 99999999
          minimum: 1
        date:
          type: string
          format: date
        method:
          enum:
          - transfer
          - cash
          type: string
          x-spec-enum-id: fb14d433def2e892
        note:
          type: string
          maxLength: 200
      required:
      - amount
      - childId
      - date
      - method
    RefundPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Refund'
      required:
      - nextCursor
      - results
    RefundProposal:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        childName:
          type: string
        paidAmount:
          type: integer
        shareAmount:
          type: integer
        refundAmount:
          type: integer
      required:
      - childId
      - childName
      - paidAmount
      - refundAmount
      - shareAmount
    Registration:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
        childName:
          type: string
        state:
          enum:
          - requested
          - confirmed
          - declined
          - withdrawn
          type: string
          x-spec-enum-id: 959c28f10c860c7e
        requestedAt:
          type: string
          format: date-time
        requestedByName:
          type: string
        waitingPosition:
          type: integer
          nullable: true
        isBilled:
          type: boolean
        paidAmount:
          type: integer
      required:
      - childId
      - childName
      - id
      - isBilled
      - paidAmount
      - requestedAt
      - requestedByName
      - state
      - waitingPosition
    RegistrationConfirmationRequest:
      type: object
      properties:
        registrationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 60
          minItems: 1
      required:
      - registrationIds
    RegistrationInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        childId:
          type: string
          format: uuid
      required:
      - childId
    ReminderResult:
      type: object
      properties:
        remindedCount:
          type: integer
      required:
      - remindedCount
    ReportSummary:
      type: object
      properties:
        schoolYear:
          $ref: '#/components/schemas/SchoolYear'
        openingBalance:
          type: integer
        closingBalance:
          type: integer
        inflow:
          type: integer
        outflow:
          type: integer
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthBalance'
        spending:
          type: array
          items:
            $ref: '#/components/schemas/CategorySpending'
      required:
      - closingBalance
      - inflow
      - months
      - openingBalance
      - outflow
      - schoolYear
      - spending
    SchoolClass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        school:
          type: string
        label:
          type: string
        schoolYear:
          type: string
        version:
          type: integer
        settings:
          $ref: '#/components/schemas/ClassSettings'
        membershipId:
          type: string
          format: uuid
        role:
          enum:
          - treasurer
          - parent
          - teacher
          type: string
          x-spec-enum-id: a55bfa1825665853
        permissions:
          $ref: '#/components/schemas/Permissions'
        startingBudget:
          type: integer
          nullable: true
        recipient:
          allOf:
          - $ref: '#/components/schemas/Recipient'
          nullable: true
        ownChildren:
          type: array
          items:
            $ref: '#/components/schemas/OwnChild'
        pendingChildCount:
          type: integer
      required:
      - id
      - label
      - membershipId
      - ownChildren
      - pendingChildCount
      - permissions
      - recipient
      - role
      - school
      - schoolYear
      - settings
      - startingBudget
      - version
    SchoolYear:
      type: object
      properties:
        name:
          type: string
        label:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Today, for the current year.
        isCurrent:
          type: boolean
      required:
      - endDate
      - isCurrent
      - label
      - name
      - startDate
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
    Settlement:
      type: object
      properties:
        fingerprint:
          type: string
        balance:
          type: integer
        refundTotal:
          type: integer
        payoutTotal:
          type: integer
        shortfall:
          type: integer
        refusalMessage:
          type: string
          nullable: true
        pendingPaymentCount:
          type: integer
        lines:
          type: array
          items:
            $ref: '#/components/schemas/SettlementLine'
      required:
      - balance
      - fingerprint
      - lines
      - payoutTotal
      - pendingPaymentCount
      - refundTotal
      - refusalMessage
      - shortfall
    SettlementInputRequest:
      type: object
      properties:
        fingerprint:
          type: string
          minLength: 1
          maxLength: 64
        method:
          enum:
          - transfer
          - cash
          type: string
          x-spec-enum-id: fb14d433def2e892
      required:
      - fingerprint
      - method
    SettlementLine:
      type: object
      properties:
        childId:
          type: string
          format: uuid
        childName:
          type: string
        refundAmount:
          type: integer
        payoutAmount:
          type: integer
      required:
      - childId
      - childName
      - payoutAmount
      - refundAmount
    SignUpRequest:
      type: object
      properties:
        registrations:
          type: array
          items:
            $ref: '#/components/schemas/RegistrationInputRequest'
          maxItems: 60
          minItems: 1
      required:
      - registrations
    StatementImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        bookedCount:
          type: integer
        bookedAmount:
          type: integer
        linkedCount:
          type: integer
        createdAt:
          type: string
          format: date-time
        createdByName:
          type: string
        firstDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
        undone:
          type: boolean
        undoReason:
          type: string
      required:
      - bookedAmount
      - bookedCount
      - createdAt
      - createdByName
      - firstDate
      - id
      - lastDate
      - linkedCount
      - undoReason
      - undone
    StatementImportInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        transfers:
          type: array
          items:
            $ref: '#/components/schemas/TransferBookingRequest'
          maxItems: 500
          minItems: 1
      required:
      - transfers
    StatementImportPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StatementImport'
      required:
      - nextCursor
      - results
    StatementImportResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        bookedCount:
          type: integer
        bookedAmount:
          type: integer
        linkedCount:
          type: integer
      required:
      - bookedAmount
      - bookedCount
      - id
      - linkedCount
    StatementPreview:
      type: object
      properties:
        transfers:
          type: array
          items:
            $ref: '#/components/schemas/ProposedTransfer'
        alreadyImportedCount:
          type: integer
        outgoingCount:
          type: integer
        pendingCount:
          type: integer
        foreignCurrencyCount:
          type: integer
      required:
      - alreadyImportedCount
      - foreignCurrencyCount
      - outgoingCount
      - pendingCount
      - transfers
    StatementUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    SuccessorCandidate:
      type: object
      properties:
        membershipId:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          enum:
          - treasurer
          - parent
          - teacher
          type: string
          x-spec-enum-id: a55bfa1825665853
      required:
      - displayName
      - membershipId
      - role
    TransferBookingRequest:
      type: object
      properties:
        fingerprint:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{32}$
        date:
          type: string
          format: date
        amount:
          type: integer
          maximum: 99999999
          minimum: 1
        senderName:
          type: string
          maxLength: 70
        kind:
          enum:
          - payment
          - claim
          - link
          - income
          type: string
          x-spec-enum-id: 47c6773c2a0378ac
        payments:
          type: array
          items:
            $ref: '#/components/schemas/PaymentInputRequest'
          maxItems: 60
          minItems: 1
        claimId:
          type: string
          format: uuid
        corrections:
          type: array
          items:
            $ref: '#/components/schemas/CorrectionRequest'
          maxItems: 60
        paymentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 60
          minItems: 1
        incomeTitle:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - amount
      - date
      - fingerprint
      - kind
    TreasurerOverview:
      type: object
      properties:
        outstandingAmount:
          type: integer
        claimCount:
          type: integer
        claimedAmount:
          type: integer
        pendingLinkCount:
          type: integer
        hasDues:
          type: boolean
        memberCount:
          type: integer
        childCount:
          type: integer
        billedWithdrawals:
          type: array
          items:
            $ref: '#/components/schemas/BilledWithdrawal'
      required:
      - billedWithdrawals
      - childCount
      - claimCount
      - claimedAmount
      - hasDues
      - memberCount
      - outstandingAmount
      - pendingLinkCount
    TripDetail:
      type: object
      properties:
        registrations:
          type: array
          items:
            $ref: '#/components/schemas/Registration'
        eligibleChildren:
          type: array
          items:
            $ref: '#/components/schemas/EligibleChild'
      required:
      - eligibleChildren
      - registrations
    UnpaidInstallment:
      type: object
      properties:
        installment:
          $ref: '#/components/schemas/InstallmentLabel'
        debts:
          type: array
          items:
            $ref: '#/components/schemas/Debt'
      required:
      - debts
      - installment
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
        authProvider:
          enum:
          - apple
          - google
          type: string
          x-spec-enum-id: 760ca6bbaa2d822d
        language:
          enum:
          - pl
          - en
          type: string
          x-spec-enum-id: e3530e9ec65ef404
      required:
      - authProvider
      - displayName
      - email
      - id
      - language
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
