export const CAPABILITIES_XML = `<WMS_Capabilities version="1.3.0">
  <Service><Title>City maps</Title></Service>
  <Capability>
    <Request><GetMap><Format>image/jpeg</Format></GetMap></Request>
    <Layer><Title>Heading</Title><CRS>EPSG:2154</CRS>
      <Layer><Name>city:water</Name><Title>R&#233;seau d'eau</Title></Layer>
      <Layer><Name>007</Name><Title>Trees</Title><CRS>EPSG:3857</CRS></Layer>
    </Layer>
  </Capability>
</WMS_Capabilities>`;
