package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/app/apptest"
	"cumbre.app/server/internal/problem"
	"cumbre.app/server/internal/product/openfoodfacts"
)

const productPath = "/products/0036000291452"

type productClient struct {
	*apptest.Server
	accessToken string
}

func newProductClient(t *testing.T) productClient {
	t.Helper()
	server := apptest.NewServer(t)
	return productClient{Server: server, accessToken: server.SignIn(t, "product@example.com").AccessToken}
}

func (c productClient) putLabel(t *testing.T, label api.ProductLabel) apptest.Response {
	t.Helper()
	return c.Send(t, http.MethodPut, productPath, c.accessToken, label)
}

func (c productClient) getProduct(t *testing.T, path string) api.Product {
	t.Helper()
	var product api.Product
	c.Send(t, http.MethodGet, path, c.accessToken, nil).ExpectStatus(t, http.StatusOK).Decode(t, &product)
	return product
}

func newLabel(kcal float64, allergens ...api.Allergen) api.ProductLabel {
	return api.ProductLabel{Name: "Oat bar", Per100: api.Macros{Kcal: kcal, CarbsG: 60}, Allergens: append([]api.Allergen{}, allergens...)}
}

func TestUnknownProductIsNotFound(t *testing.T) {
	client := newProductClient(t)

	client.Send(t, http.MethodGet, productPath, client.accessToken, nil).ExpectProblem(t, problem.NotFound)
}

func TestBarcodeWithAWrongCheckDigitIsRefused(t *testing.T) {
	client := newProductClient(t)

	client.Send(t, http.MethodGet, "/products/0036000291453", client.accessToken, nil).ExpectProblem(t, problem.InvalidRequest)
}

func TestAnotherUserFindsASharedProductByItsUPCACode(t *testing.T) {
	client := newProductClient(t)
	client.putLabel(t, newLabel(400)).ExpectStatus(t, http.StatusOK)
	client.accessToken = client.SignIn(t, "other@example.com").AccessToken

	actual := client.getProduct(t, "/products/036000291452")

	if actual.Name != "Oat bar" || actual.Source != api.ProductSourceShared {
		t.Errorf("product = %+v, expected the shared oat bar", actual)
	}
}

func TestSecondLabelKeepsTheFirstValuesAndOnlyAddsAllergens(t *testing.T) {
	client := newProductClient(t)
	client.putLabel(t, newLabel(400, api.AllergenPeanuts)).ExpectStatus(t, http.StatusOK)
	client.putLabel(t, newLabel(100, api.AllergenMilk)).ExpectStatus(t, http.StatusOK)

	actual := client.getProduct(t, productPath)

	if expected := []api.Allergen{api.AllergenMilk, api.AllergenPeanuts}; actual.Per100.Kcal != 400 || !slices.Equal(actual.Allergens, expected) {
		t.Errorf("kcal = %v and allergens = %q, expected 400 and %q", actual.Per100.Kcal, actual.Allergens, expected)
	}
}

func TestConcurrentLabelsLoseNoAllergen(t *testing.T) {
	client := newProductClient(t)
	expected := []api.Allergen{api.AllergenEggs, api.AllergenFish, api.AllergenMilk, api.AllergenPeanuts, api.AllergenSoy}
	var group sync.WaitGroup
	for _, allergen := range expected {
		group.Go(func() {
			if _, err := client.TrySend(t.Context(), http.MethodPut, productPath, client.accessToken, newLabel(400, allergen)); err != nil {
				t.Error(err)
			}
		})
	}
	group.Wait()

	if actual := client.getProduct(t, productPath).Allergens; !slices.Equal(actual, expected) {
		t.Errorf("allergens = %q, expected %q", actual, expected)
	}
}

func TestImplausibleLabelsAreRefused(t *testing.T) {
	client := newProductClient(t)
	excessMacros, blankName := newLabel(400), newLabel(400)
	excessMacros.Per100.FatG = 41
	blankName.Name = " "

	for _, label := range []api.ProductLabel{newLabel(901), excessMacros, blankName} {
		client.putLabel(t, label).ExpectProblem(t, problem.InvalidRequest)
	}
}

func TestImportedProductGainsASharedLabelAndKeepsItsSource(t *testing.T) {
	client := newProductClient(t)
	export := strings.NewReader(`{"code":"036000291452","product_name":"Imported bar","allergens_tags":["en:gluten"]}`)
	if _, err := openfoodfacts.Import(t.Context(), client.Pool, export, func(openfoodfacts.Summary) {}); err != nil {
		t.Fatal(err)
	}
	client.putLabel(t, newLabel(400, api.AllergenPeanuts)).ExpectStatus(t, http.StatusOK)

	actual := client.getProduct(t, productPath)

	if actual.Source != api.ProductSourceOpenFoodFacts || actual.Per100.Kcal != 400 ||
		!slices.Equal(actual.Allergens, []api.Allergen{api.AllergenGluten, api.AllergenPeanuts}) {
		t.Errorf("product = %+v, expected Open Food Facts as the source, the label's energy and both allergens", actual)
	}
}
